import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { colors, radii, spacing } from '@/theme';

/** A longer question is collapsed, so that an urgent reply below it stays in view. */
const MAX_UNCOLLAPSED_LENGTH = 180;
const COLLAPSED_LINE_COUNT = 5;

export function QuestionBubble({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('advisor');
  const [isExpanded, setIsExpanded] = useState(false);
  const { fontScale } = useWindowDimensions();
  const isLong =
    text.length * fontScale > MAX_UNCOLLAPSED_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return (
    <View style={styles.bubble}>
      <Text
        selectable
        color="onBrand"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isCollapsed && (
        <Touchable onPress={() => setIsExpanded(true)} style={styles.expand}>
          <Text variant="labelSmall" color="onBrand">
            {t('showWholeQuestion')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.brand,
  },
  expand: { alignItems: 'flex-end', justifyContent: 'center', marginBottom: -spacing.md },
});
