import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, typography } from '@/theme';

import { FieldError } from './FieldError';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter once there is text. Unlike `maxLength`, it never truncates pasted text. */
  counterLimit?: number;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  hint,
  error,
  counterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;

  return (
    <View style={styles.field}>
      <View>
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {counterLimit !== undefined && length > 0 && (
            <Text variant="caption" color={length > counterLimit ? 'danger' : 'textSecondary'}>
              {t('characterCount', { length, maxLength: counterLimit })}
            </Text>
          )}
        </View>
        {hint ? (
          <Text variant="bodySmall" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={colors.brand}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: borderWidths.outline,
    borderColor: colors.controlOutline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.dangerOutline },
});
