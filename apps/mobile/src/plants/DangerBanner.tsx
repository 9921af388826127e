import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyButton, Notice } from '@/components';

export function DangerBanner(): ReactElement {
  const { t } = useTranslation('plant');
  return (
    <Notice severity="urgent" icon="skull" title={t('danger.title')} message={t('danger.message')}>
      <EmergencyButton hasLabel />
    </Notice>
  );
}
