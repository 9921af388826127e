import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { borderWidths, colors, radii, spacing } from '@/theme';

/** The server starts each contraindication with its topic: "Pregnancy: do not use." */
const TOPIC_PATTERN = /^[^:.]+?(?=\s*:)/;

interface SafetyShortcutProps {
  contraindications: readonly string[];
  onPress: () => void;
}

/** Names the contraindications on the first screen and scrolls to the safety panel. */
export function SafetyShortcut({ contraindications, onPress }: SafetyShortcutProps): ReactElement {
  const { t } = useTranslation('plant');
  const topics = contraindications.flatMap((line) => TOPIC_PATTERN.exec(line) ?? []);
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <Icon name="warning" size={22} color="danger" />
      <View style={styles.texts}>
        <Text variant="label" color="danger">
          {t('readSafety')}
        </Text>
        {topics.length > 0 && (
          <Text variant="bodySmall" numberOfLines={2}>
            {topics.join(' · ')}
          </Text>
        )}
      </View>
      <Icon name="arrow-down" size={18} color="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
    borderWidth: borderWidths.hairline,
    borderColor: colors.dangerOutline,
    backgroundColor: colors.dangerTint,
  },
  texts: { flex: 1 },
});
