import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={props.isVisible} onClose={props.onCancel} placement="center">
      <ScrollView
        role="alertdialog"
        aria-label={props.title}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {props.title}
        </Text>
        {props.message ? <Text color="textMedium">{props.message}</Text> : null}
        {props.children}
        {props.error ? <FieldError message={props.error} /> : null}
        <View style={styles.actions}>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'filled'}
            isBusy={props.isBusy}
            isDisabled={props.isConfirmDisabled}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('actions.cancel')}
            variant="text"
            onPress={props.onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    margin: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
