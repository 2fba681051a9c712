import type { ReactNode } from 'react';

import type { Resource } from '~/hooks/resource';

import { createRefreshControl } from './createRefreshControl';
import { ResourceBanner } from './ResourceBanner';
import { type FallbackOptions, ResourceFallback } from './ResourceFallback';
import { ScrollBody } from './ScrollBody';

interface ResourceViewProps<Data> extends FallbackOptions {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}

export function ResourceView<Data>({
  resource,
  children,
  ...fallbackOptions
}: ResourceViewProps<Data>): ReactNode {
  return (
    <ScrollBody refreshControl={createRefreshControl(resource)}>
      <ResourceBanner resource={resource} />
      {resource.data === undefined ? (
        <ResourceFallback resource={resource} {...fallbackOptions} />
      ) : (
        children(resource.data)
      )}
    </ScrollBody>
  );
}
