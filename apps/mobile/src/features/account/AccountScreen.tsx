import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyButton, Notice, Screen, SettingsGroup, SettingsRow, Text } from '@/components';
import { useProfile } from '@/session';

import { LanguageRow } from './LanguageRow';
import { PlanSummaryCard } from './PlanSummaryCard';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { role } = useProfile();

  return (
    <Screen isTab title={t('common:tabs.account')} headerRight={<EmergencyButton />}>
      <ProfileCard />
      <PlanSummaryCard />
      <SettingsGroup title={t('groups.settings')}>
        <LanguageRow />
        <SettingsRow
          icon="finger-print"
          label={t('rows.passkeys')}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('data.title')}
          onPress={() => navigation.navigate('YourData')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('groups.community')}>
        <SettingsRow
          icon="document-text-outline"
          label={t('rows.submissions')}
          onPress={() => navigation.navigate('MySubmissions')}
        />
        {role === 'moderator' && (
          <SettingsRow
            icon="file-tray-full-outline"
            label={t('rows.moderation')}
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        )}
      </SettingsGroup>
      <Notice
        severity="info"
        title={t('common:disclaimer.title')}
        message={t('common:disclaimer.text')}
      />
      <SettingsGroup>
        <SignOutRow />
        <SettingsRow
          isDestructive
          icon="trash-outline"
          label={t('deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
