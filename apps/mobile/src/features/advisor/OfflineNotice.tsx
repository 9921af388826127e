import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

export function OfflineNotice(): ReactElement {
  const { t } = useTranslation('advisor');
  return <Notice severity="offline" title={t('offline')} />;
}
