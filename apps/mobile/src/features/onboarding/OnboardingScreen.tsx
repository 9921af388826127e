import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Illustration, Screen, Text, Wordmark } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { LanguageOptions } from '@/session/LanguageOptions';
import { sizes, spacing } from '@/theme';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const isScreenTall = useWindowDimensions().height >= sizes.tallScreen;
  return (
    <Screen
      hasHeader={false}
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
      }
    >
      <View style={styles.introduction}>
        <Illustration name="hero" size={isScreenTall ? 256 : 128} />
        <Wordmark isCompact={!isScreenTall} />
        <Text color="textMedium" align="center" style={styles.tagline}>
          {t('tagline')}
        </Text>
      </View>
      <View style={styles.languages}>
        <Text role="heading" variant="labelSmall" color="textMedium">
          {t('chooseLanguage')}
        </Text>
        <LanguageOptions />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tagline: { maxWidth: 280 },
  languages: { gap: spacing.sm },
});
