import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

/** Replaces the navigator after a render error. It must not use navigation. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Screen hasHeader={false}>
      <EmptyState
        illustration="error"
        title={t('recovery.title')}
        message={t('recovery.text')}
        action={{ icon: 'refresh', label: t('recovery.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
