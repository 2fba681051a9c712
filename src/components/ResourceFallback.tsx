import type { ReactNode } from 'react';

import type { Resource } from '~/hooks/resource';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  errorTitle: string;
  skeleton?: ReactNode;
}

/** The skeleton or error state of a resource that has no data. */
export function ResourceFallback({
  resource,
  errorTitle,
  skeleton = <ListSkeleton />,
}: ResourceFallbackProps): ReactNode {
  const { error, isLoading, isOffline, isRefreshing, refresh } = resource;
  const hasFailed = !isLoading && (error !== null || isOffline);
  if (!hasFailed) return skeleton;
  return (
    <ErrorState title={errorTitle} error={error} isRetrying={isRefreshing} onRetry={refresh} />
  );
}
