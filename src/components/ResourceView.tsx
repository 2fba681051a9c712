import type { ReactNode } from 'react';

import type { Resource } from '~/hooks/resource';

import { createRefreshControl } from './createRefreshControl';
import { ResourceBanner } from './ResourceBanner';
import { ResourceFallback } from './ResourceFallback';
import { ScrollBody } from './ScrollBody';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  errorTitle: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function ResourceView<Data>({
  resource,
  errorTitle,
  skeleton,
  children,
}: ResourceViewProps<Data>): ReactNode {
  return (
    <ScrollBody refreshControl={createRefreshControl(resource)}>
      <ResourceBanner resource={resource} />
      {resource.data === undefined ? (
        <ResourceFallback resource={resource} errorTitle={errorTitle} skeleton={skeleton} />
      ) : (
        children(resource.data)
      )}
    </ScrollBody>
  );
}
