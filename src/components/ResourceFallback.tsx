import type { ReactNode } from 'react';

import type { Resource } from '~/hooks/resource';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

export interface FallbackOptions {
  errorTitle: string;
  offlineMessage?: string;
  skeleton?: ReactNode;
}

interface ResourceFallbackProps extends FallbackOptions {
  resource: Resource<unknown>;
}

/** The skeleton or error state of a resource that has no data. */
export function ResourceFallback({
  resource,
  errorTitle,
  offlineMessage,
  skeleton = <ListSkeleton />,
}: ResourceFallbackProps): ReactNode {
  const { error, isLoading, isOffline, isRefreshing, refresh } = resource;
  const hasFailed = !isLoading && (error !== null || isOffline);
  if (!hasFailed) return skeleton;
  return (
    <ErrorState
      title={errorTitle}
      error={error}
      offlineMessage={offlineMessage}
      isRetrying={isRefreshing}
      onRetry={refresh}
    />
  );
}
