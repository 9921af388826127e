import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList, Text } from '@/components';

export function Contraindications({ items }: { items: readonly string[] }): ReactElement | null {
  const { t } = useTranslation('plant');
  if (items.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="label" color="danger">
        {t('contraindications')}
      </Text>
      <BulletList items={items} hasBoldLead icon="hand-left" color="danger" />
    </>
  );
}
