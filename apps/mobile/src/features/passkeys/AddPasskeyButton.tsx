import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components';

import { PasskeyErrorMessage } from './PasskeyErrorMessage';
import { type Passkey, useAddPasskey } from './passkeyHooks';

export function AddPasskeyButton({ onAdded }: { onAdded?: () => void }): ReactElement {
  const { t } = useTranslation('passkeys');
  const showToast = useToast();
  const addPasskey = useAddPasskey();

  function handleResult(passkey: Passkey | null): void {
    if (!passkey) return;
    showToast(t('added'));
    onAdded?.();
  }

  return (
    <>
      {addPasskey.isError && <PasskeyErrorMessage error={addPasskey.error} />}
      <Button
        label={t('add')}
        isBusy={addPasskey.isPending}
        onPress={() => addPasskey.mutate(undefined, { onSuccess: handleResult })}
      />
    </>
  );
}
