import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Illustration, Screen, Text, Wordmark } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { LanguageOptions } from '@/session/LanguageOptions';
import { sizes, spacing } from '@/theme';

/** The illustration takes the height that the text and the four languages leave. */
const OTHER_CONTENT_HEIGHT = 512;
const MIN_HERO_SIZE = 128;
const MAX_HERO_SIZE = 256;

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { height } = useWindowDimensions();
  const heroSize = Math.min(MAX_HERO_SIZE, Math.max(MIN_HERO_SIZE, height - OTHER_CONTENT_HEIGHT));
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
        <Illustration name="hero" size={heroSize} />
        <Wordmark isCompact={height < sizes.tallScreen} />
        <Text color="textMedium" align="center" style={styles.tagline}>
          {t('tagline')}
        </Text>
      </View>
      <View style={styles.languages}>
        <Text role="heading" variant="label">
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
