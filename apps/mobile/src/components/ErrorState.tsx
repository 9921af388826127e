import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, useErrorMessages } from '@/i18n';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  const isOffline = getErrorCode(error) === 'network_unavailable';
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={getErrorMessage(error)}
      action={
        onRetry && {
          label: t('actions.retry'),
          icon: 'refresh',
          isBusy: isRetrying,
          onPress: onRetry,
        }
      }
    />
  );
}
