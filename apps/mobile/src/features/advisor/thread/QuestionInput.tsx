import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { IconButton, Text } from '@/components';
import { borderWidths, colors, radii, sizes, spacing, typography } from '@/theme';

import { MAX_QUESTION_LENGTH } from '../data/limits';

/** Bounds the stored draft. A shorter paste is never cut, since its end may hold a danger sign. */
const MAX_INPUT_LENGTH = 10 * MAX_QUESTION_LENGTH;
const MAX_LINE_COUNT = 4;

interface QuestionInputProps {
  value: string;
  isDisabled: boolean;
  isSending: boolean;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function QuestionInput(props: QuestionInputProps): ReactElement {
  const { value, isDisabled, isSending, canSend, onChangeText, onSend } = props;
  const { t } = useTranslation('advisor');

  return (
    <View style={styles.row}>
      <View style={[styles.field, isDisabled && styles.disabled]}>
        {/* An invisible copy of the text sets the field's height, also after a draft is restored. */}
        <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.sizer]}>
          {`${value}\u200b`}
        </Text>
        <TextInput
          multiline
          aria-label={t('input.label')}
          placeholder={t('input.label')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          value={value}
          editable={!isDisabled && !isSending}
          maxLength={MAX_INPUT_LENGTH}
          maxFontSizeMultiplier={2}
          onChangeText={onChangeText}
          style={[styles.text, styles.input]}
        />
      </View>
      {isSending ? (
        <ActivityIndicator
          aria-label={t('input.sending')}
          color={colors.brand}
          style={styles.busy}
        />
      ) : (
        <IconButton
          icon="arrow-up"
          tone="solid"
          label={t('input.send')}
          isDisabled={isDisabled || !canSend}
          onPress={onSend}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: borderWidths.outline,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  disabled: { borderColor: colors.chipOutline, backgroundColor: colors.neutralFill },
  text: { ...typography.body, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  busy: { width: sizes.touchTarget, height: sizes.touchTarget },
});
