import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '@/components';

import { PasskeyErrorMessage } from './PasskeyErrorMessage';
import { useAddPasskey } from './passkeyHooks';

export function AddPasskeyButton({ onAdded }: { onAdded?: () => void }): ReactElement {
  const { t } = useTranslation('passkeys');
  const showToast = useToast();
  const addPasskey = useAddPasskey(() => {
    showToast(t('added'));
    onAdded?.();
  });

  return (
    <>
      {addPasskey.isError && <PasskeyErrorMessage error={addPasskey.error} />}
      <Button label={t('add')} isBusy={addPasskey.isPending} onPress={() => addPasskey.mutate()} />
    </>
  );
}
