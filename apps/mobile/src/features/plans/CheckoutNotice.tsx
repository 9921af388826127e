import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api';
import { Notice } from '@/components';
import { useErrorMessages } from '@/i18n';

import type { CheckoutOutcome } from './useCheckout';

interface CheckoutNoticeProps {
  outcome?: CheckoutOutcome;
  error: Error | null;
}

export function CheckoutNotice({ outcome, error }: CheckoutNoticeProps): ReactElement | null {
  const { t } = useTranslation('plans');
  const { getErrorMessage } = useErrorMessages();

  if (error) {
    const message = error instanceof ApiError ? getErrorMessage(error) : t('outcome.failed');
    return <Notice severity="error" message={message} />;
  }
  if (!outcome || outcome.status === 'activated') return null;
  if (outcome.status === 'refused') {
    return <Notice severity="error" message={getErrorMessage(outcome.error)} />;
  }
  const isWaiting = outcome.status === 'pending' || outcome.status === 'unconfirmed';
  return (
    <Notice
      severity={isWaiting ? 'warning' : 'info'}
      icon={isWaiting ? 'time' : undefined}
      message={t(`outcome.${outcome.status}`)}
    />
  );
}
