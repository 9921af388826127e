import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text role="alert" aria-live="polite" variant="bodySmall" color="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  text: { flex: 1 },
});
