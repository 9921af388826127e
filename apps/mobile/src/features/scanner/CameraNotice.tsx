import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps, IconDisc, Illustration, Text } from '@/components';
import { borderWidths, colors, radii, sizes, spacing } from '@/theme';

import { FramingGuide } from './FramingGuide';

interface CameraNoticeProps {
  reason: 'undetermined' | 'denied' | 'failed';
  action: Pick<ButtonProps, 'label' | 'onPress'>;
  secondaryAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  badge: ReactNode;
  isBusy: boolean;
  onOpenGallery: () => void;
}

export function CameraNotice(props: CameraNoticeProps): ReactElement {
  const { reason, action, secondaryAction, badge, isBusy, onOpenGallery } = props;
  const { t } = useTranslation('scanner');
  const isScreenTall = useWindowDimensions().height >= sizes.tallScreen;
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
      <View style={styles.badge}>{badge}</View>
      <View style={styles.explanation}>
        {isScreenTall && (
          <View style={styles.artwork}>
            <FramingGuide color={reason === 'undetermined' ? 'brand' : 'controlOutline'} />
            <Illustration name="plant" />
          </View>
        )}
        {!isScreenTall && <IconDisc icon="camera" size={56} />}
        <Text role="heading" variant="heading" align="center">
          {t(`camera.${reason}.title`)}
        </Text>
        <Text color="textMedium" align="center">
          {t(`camera.${reason}.text`)}
        </Text>
      </View>
      <Button {...action} />
      <Button
        variant="outlined"
        icon="images-outline"
        label={t('choosePhoto')}
        isBusy={isBusy}
        onPress={onOpenGallery}
      />
      {secondaryAction && <Button variant="text" isCompact {...secondaryAction} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: borderWidths.outline,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xs },
  badge: { alignItems: 'center' },
  artwork: { padding: spacing.gutter, marginBottom: spacing.md },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
});
