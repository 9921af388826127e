import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, IconDisc, Illustration, Text, Touchable } from '@/components';
import { useIsOnline } from '@/services';
import { borderWidths, colors, radii, spacing } from '@/theme';

const GENERAL_STARTERS = [
  { key: 'starters.remedy', icon: 'thermometer-outline' },
  { key: 'starters.uses', icon: 'leaf-outline' },
  { key: 'starters.preparation', icon: 'cafe-outline' },
  { key: 'starters.interaction', icon: 'medical-outline' },
] as const;

const PLANT_STARTERS = [
  { key: 'plantStarters.safety', icon: 'shield-outline' },
  { key: 'plantStarters.interaction', icon: 'medical-outline' },
  { key: 'plantStarters.appearance', icon: 'eye-outline' },
] as const;

/** On a shorter screen the illustration would push the questions out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

interface WelcomeProps {
  plantName?: string | null;
  onAsk: (question: string) => void;
}

/** Says what the advisor does, and offers questions that one tap sends. */
export function Welcome({ plantName, onAsk }: WelcomeProps): ReactElement {
  const { t } = useTranslation('advisor');
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.welcome}>
      <View style={styles.introduction}>
        {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration name="advisor" size={128} />}
        <Text role="heading" variant="heading" align="center">
          {t(plantName ? 'welcome.plantTitle' : 'welcome.title')}
        </Text>
        <Text variant="bodySmall" color="textMedium" align="center">
          {t('welcome.message')}
        </Text>
      </View>
      {(plantName ? PLANT_STARTERS : GENERAL_STARTERS).map(({ key, icon }) => {
        const question = t(key, { plantName: plantName ?? '' });
        return (
          <Touchable
            key={key}
            label={question}
            isDisabled={!isOnline}
            onPress={() => onAsk(question)}
            style={styles.starter}
          >
            <IconDisc icon={icon} />
            <Text variant="label" style={styles.question}>
              {question}
            </Text>
            <Icon name="arrow-forward" size={18} color="controlOutline" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  introduction: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: borderWidths.outline,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  question: { flex: 1 },
});
