import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, SettingsRow } from '@/components';
import { useErrorMessages, useFormatters } from '@/i18n';

import { type Passkey, useRemovePasskey } from './passkeyHooks';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation('passkeys');
  const { formatDate } = useFormatters();
  const { getErrorMessage } = useErrorMessages();
  const removePasskey = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);

  const name = passkey.name || t('unnamed');
  const dateLines = [t('createdOn', { date: formatDate(passkey.createdAt) })];
  if (passkey.lastUsedAt) dateLines.push(t('usedOn', { date: formatDate(passkey.lastUsedAt) }));

  function openDialog(): void {
    removePasskey.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <SettingsRow
        icon="key-outline"
        label={name}
        description={dateLines.join('\n')}
        accessory={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('remove.label', { name })}
            onPress={openDialog}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        isBusy={removePasskey.isPending}
        error={removePasskey.isError ? getErrorMessage(removePasskey.error) : undefined}
        onConfirm={() => removePasskey.mutate(passkey.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
