import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/components';
import { useErrorMessages } from '@/i18n';

import { type Draft, TEXT_LIMITS, type TextFieldName } from './draft';

interface DraftTextFieldProps extends Pick<TextInputProps, 'multiline' | 'autoCorrect'> {
  name: TextFieldName;
}

export function DraftTextField({ name, ...inputProps }: DraftTextFieldProps): ReactElement {
  const { t } = useTranslation(['community', 'errors']);
  const { getFieldErrorMessage } = useErrorMessages();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Draft, TextFieldName>({ name });
  const { minLength, maxLength } = TEXT_LIMITS[name];

  function describeError(code: string): string {
    if (code === 'max_length') return t('errors:length.max', { maxLength });
    if (code !== 'min_length') return getFieldErrorMessage(code);
    return value.trim() ? t('errors:length.min', { minLength }) : getFieldErrorMessage('required');
  }

  const label = t(`fields.${name}.label`);
  return (
    <TextField
      ref={ref}
      label={minLength > 0 ? label : t('fields.optional', { label })}
      hint={t(`fields.${name}.hint`)}
      value={value}
      counterLimit={maxLength}
      error={error?.message && describeError(error.message)}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
