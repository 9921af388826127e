import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { Schemas } from '@/api';
import { ConfirmDialog, TextField } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useApi, useProfile, useSession } from '@/session';

const MIN_LENGTH = 2;
const MAX_LENGTH = 40;

const formSchema = z.object({ displayName: z.string().trim().min(MIN_LENGTH).max(MAX_LENGTH) });

export function DisplayNameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common', 'errors']);
  const { getErrorMessage } = useErrorMessages();
  const api = useApi();
  const session = useSession();
  const { displayName } = useProfile();
  const form = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { displayName },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'displayName' });

  const saveName = useMutation({
    async mutationFn(changes: Schemas['PatchedProfileUpdateRequest']) {
      session.setProfile((await api.patch<Schemas['Profile']>('/me', changes)).data);
    },
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit((values) => saveName.mutate(values));
  const lengthError =
    field.value.trim().length > MAX_LENGTH
      ? t('errors:length.max', { maxLength: MAX_LENGTH })
      : t('errors:length.min', { minLength: MIN_LENGTH });

  return (
    <ConfirmDialog
      isVisible
      title={t('name.edit')}
      confirmLabel={t('common:actions.save')}
      isBusy={saveName.isPending}
      error={saveName.isError ? getErrorMessage(saveName.error) : undefined}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <TextField
        label={t('name.label')}
        hint={t('name.hint')}
        value={field.value}
        error={fieldState.invalid ? lengthError : undefined}
        counterLimit={MAX_LENGTH}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmDialog>
  );
}
