import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList, Button, Card, Screen, SettingsGroup, SettingsRow } from '@/components';
import type { RootScreenProps } from '@/navigation/types';

const STORED_DATA = [
  { key: 'profile', icon: 'person-outline' },
  { key: 'scans', icon: 'camera-outline' },
  { key: 'threads', icon: 'chatbubbles-outline' },
  { key: 'community', icon: 'people-outline' },
  { key: 'plan', icon: 'card-outline' },
  { key: 'passkeys', icon: 'key-outline' },
  { key: 'phone', icon: 'phone-portrait-outline' },
] as const;

const EXCLUDED_DATA = ['health', 'location', 'tracking'] as const;

export function YourDataScreen({ navigation }: RootScreenProps<'YourData'>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('data.title')}>
      <SettingsGroup title={t('data.storedTitle')}>
        {STORED_DATA.map(({ key, icon }) => (
          <SettingsRow
            key={key}
            icon={icon}
            label={t(`data.stored.${key}.what`)}
            description={t(`data.stored.${key}.why`)}
          />
        ))}
      </SettingsGroup>
      <Card title={t('data.excludedTitle')}>
        <BulletList icon="close" items={EXCLUDED_DATA.map((key) => t(`data.excluded.${key}`))} />
      </Card>
      <Button
        variant="dangerText"
        label={t('deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
