import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, Text, Touchable, useOpenUrl } from '@/components';
import { colors, radii, spacing } from '@/theme';

interface CallButtonProps {
  label: string;
  phoneNumber: string;
}

export function CallButton({ label, phoneNumber }: CallButtonProps): ReactElement {
  const { t } = useTranslation('emergency');
  const openUrl = useOpenUrl();
  return (
    <Touchable
      label={`${label} ${phoneNumber}`}
      haptic="impact"
      onPress={() =>
        openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`, t('call.failed', { phoneNumber }))
      }
      style={styles.button}
    >
      <IconDisc icon="call" tone="danger" size={48} />
      <View style={styles.texts}>
        <Text variant="label" color="onDanger">
          {label}
        </Text>
        <Text variant="title" color="onDanger">
          {phoneNumber}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.danger,
  },
  texts: { flex: 1 },
});
