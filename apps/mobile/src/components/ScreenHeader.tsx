import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** True for a plant name or user text, which the pixel face may lack letters for. */
  isTitleDynamic?: boolean;
  leading?: 'back' | 'close' | 'none';
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  /** Shown when `leading` is "none". */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  isTitleDynamic = false,
  leading = 'back',
  onBack,
  headerLeft,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  // Balances the opposite button, which keeps the title centred.
  const spacer = <View style={styles.spacer} />;
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading === 'none' ? (
          (headerLeft ?? spacer)
        ) : (
          <BackButton kind={leading} onPress={onBack} />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant={isTitleDynamic ? 'label' : 'screenTitle'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.rightSide]}>{headerRight ?? spacer}</View>
    </View>
  );
}

function BackButton({
  kind,
  onPress,
}: {
  kind: 'back' | 'close';
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      label={t(`actions.${kind}`)}
      color="text"
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  side: {
    flexGrow: 1,
    flexShrink: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  spacer: { width: sizes.touchTarget },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
