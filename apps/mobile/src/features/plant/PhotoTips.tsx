import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList, Card } from '@/components';

export function PhotoTips(): ReactElement {
  const { t } = useTranslation('plant');
  return (
    <Card icon="camera-outline" title={t('tips.title')}>
      <BulletList icon="checkmark" items={[t('tips.close'), t('tips.light'), t('tips.steady')]} />
    </Card>
  );
}
