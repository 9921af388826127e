import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, CheckboxRow, IconDisc, Screen, Text } from '@/components';
import { useSession } from '@/session';
import { spacing } from '@/theme';

const SAFETY_RULES = [
  { name: 'compare', icon: 'eye', tone: 'brand' },
  { name: 'poison', icon: 'warning', tone: 'warning' },
  { name: 'emergency', icon: 'medkit', tone: 'danger' },
] as const;

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const session = useSession();
  const [isAccepted, setIsAccepted] = useState(false);

  return (
    <Screen
      title={t('disclaimerTitle')}
      footer={
        <>
          <CheckboxRow label={t('accept')} isChecked={isAccepted} onChange={setIsAccepted} />
          <Button
            label={t('common:actions.continue')}
            isDisabled={!isAccepted}
            onPress={() => session.acceptDisclaimer()}
          />
        </>
      }
    >
      <Card title={t('common:disclaimer.title')} icon="school">
        <Text>{t('common:disclaimer.text')}</Text>
      </Card>
      <View style={styles.rules}>
        {SAFETY_RULES.map(({ name, icon, tone }) => (
          <View key={name} style={styles.rule}>
            <IconDisc icon={icon} tone={tone} size={44} />
            <View style={styles.ruleTexts}>
              <Text variant="label">{t(`rules.${name}.title`)}</Text>
              <Text variant="bodySmall" color="textMedium">
                {t(`rules.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.gutter, paddingTop: spacing.sm },
  rule: { flexDirection: 'row', gap: spacing.lg },
  ruleTexts: { flex: 1, gap: spacing.xxs },
});
