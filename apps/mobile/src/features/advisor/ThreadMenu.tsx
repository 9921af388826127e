import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldError,
  SettingsGroup,
  SettingsRow,
  Sheet,
  Text,
  TextField,
  useToast,
} from '@/components';
import { useErrorMessages } from '@/i18n';

import { countCharacters, isWithinLength, MAX_TITLE_LENGTH } from './data/limits';
import { useUpdateThread } from './data/threadHooks';
import type { Thread } from './data/types';
import { useThreadRepository } from './data/useThreadRepository';

interface ThreadMenuProps {
  thread: Thread;
  onClose: () => void;
  onDeleted?: () => void;
}

/** One sheet for all steps, because iOS cannot present a modal while another is closing. */
export function ThreadMenu(props: ThreadMenuProps): ReactElement {
  const { t } = useTranslation(['advisor', 'common']);
  const [step, setStep] = useState<'rename' | 'delete' | null>(null);

  return (
    <Sheet isVisible title={step ? t(`${step}.title`) : props.thread.title} onClose={props.onClose}>
      {step === 'rename' && <RenameForm {...props} />}
      {step === 'delete' && <DeleteConfirmation {...props} />}
      {step === null && (
        <SettingsGroup>
          <SettingsRow
            icon="pencil-outline"
            label={t('menu.rename')}
            onPress={() => setStep('rename')}
          />
          <SettingsRow
            isDestructive
            icon="trash-outline"
            label={t('common:actions.delete')}
            onPress={() => setStep('delete')}
          />
        </SettingsGroup>
      )}
    </Sheet>
  );
}

function RenameForm({ thread, onClose }: ThreadMenuProps): ReactElement {
  const { t } = useTranslation(['advisor', 'common', 'errors']);
  const { getErrorMessage } = useErrorMessages();
  const update = useUpdateThread();
  const [title, setTitle] = useState(thread.title);
  const isValid = isWithinLength(title, MAX_TITLE_LENGTH);
  const isTooLong = countCharacters(title) > MAX_TITLE_LENGTH;

  function saveTitle(): void {
    if (isValid) update.mutate({ id: thread.id, title: title.trim() }, { onSuccess: onClose });
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('rename.label')}
        value={title}
        counterLimit={MAX_TITLE_LENGTH}
        error={isTooLong ? t('errors:length.max', { maxLength: MAX_TITLE_LENGTH }) : undefined}
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={saveTitle}
      />
      {update.error && <FieldError message={getErrorMessage(update.error)} />}
      <Button
        label={t('common:actions.save')}
        isDisabled={!isValid}
        isBusy={update.isPending}
        onPress={saveTitle}
      />
    </>
  );
}

function DeleteConfirmation({ thread, onClose, onDeleted }: ThreadMenuProps): ReactElement {
  const { t } = useTranslation(['advisor', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const repository = useThreadRepository();
  const deletion = useMutation({
    mutationFn: () => repository.deleteThread(thread.id),
    onSuccess() {
      showToast(t('delete.done'));
      onClose();
      onDeleted?.();
    },
  });

  return (
    <>
      <Text color="textMedium">{t('delete.message', { title: thread.title })}</Text>
      {deletion.error && <FieldError message={getErrorMessage(deletion.error)} />}
      <Button
        variant="danger"
        label={t('common:actions.delete')}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button variant="text" label={t('common:actions.cancel')} onPress={onClose} />
    </>
  );
}
