import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/i18n/getErrorMessage';
import type { ApiError } from '~/store/api';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  /** `null` stands for a request that was not sent because the device is offline. */
  error: ApiError | null;
  /** Replaces the default text for a connection failure, which mentions drafts. */
  offlineMessage?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  error,
  offlineMessage,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = error === null || error.code === 'network_error';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={
        isOffline ? (offlineMessage ?? t('common.checkConnection')) : getErrorMessage(error, t)
      }
    >
      <Button
        label={t('common.tryAgain')}
        variant="outline"
        size="compact"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
