import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  SettingsGroup,
  SettingsRow,
  Sheet,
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

export function ThreadMenu(props: ThreadMenuProps): ReactElement {
  const { t } = useTranslation(['advisor', 'common']);
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  if (dialog === 'rename') return <RenameDialog {...props} />;
  if (dialog === 'delete') return <DeleteDialog {...props} />;
  return (
    <Sheet isVisible title={props.thread.title} onClose={props.onClose}>
      <SettingsGroup>
        <SettingsRow
          icon="create-outline"
          label={t('menu.rename')}
          accessory={null}
          onPress={() => setDialog('rename')}
        />
        <SettingsRow
          isDestructive
          icon="trash-outline"
          label={t('common:actions.delete')}
          accessory={null}
          onPress={() => setDialog('delete')}
        />
      </SettingsGroup>
    </Sheet>
  );
}

function RenameDialog({ thread, onClose }: ThreadMenuProps): ReactElement {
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
    <ConfirmDialog
      isVisible
      title={t('rename.title')}
      confirmLabel={t('common:actions.save')}
      isConfirmDisabled={!isValid}
      isBusy={update.isPending}
      error={update.error ? getErrorMessage(update.error) : undefined}
      onConfirm={saveTitle}
      onCancel={onClose}
    >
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
    </ConfirmDialog>
  );
}

function DeleteDialog({ thread, onClose, onDeleted }: ThreadMenuProps): ReactElement {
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
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('delete.title')}
      message={t('delete.message', { title: thread.title })}
      confirmLabel={t('common:actions.delete')}
      isBusy={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
