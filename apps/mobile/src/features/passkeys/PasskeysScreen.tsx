import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Notice, Screen, SettingsGroup, SettingsRow, SkeletonList } from '@/components';

import { AddPasskeyButton } from './AddPasskeyButton';
import { useIsPasskeySupported, usePasskeys } from './passkeyHooks';
import { PasskeyIntroduction } from './PasskeyIntroduction';
import { PasskeyRow } from './PasskeyRow';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('passkeys');
  const isSupported = useIsPasskeySupported();
  const passkeys = usePasskeys();

  if (passkeys.isLoadingError) {
    return (
      <Screen title={t('title')}>
        <ErrorState
          error={passkeys.error}
          isRetrying={passkeys.isFetching}
          onRetry={passkeys.refetch}
        />
      </Screen>
    );
  }
  // A change of the list clears the button's error, such as "already has a passkey".
  const addButton = isSupported && <AddPasskeyButton key={passkeys.data?.length ?? 0} />;
  return (
    <Screen title={t('title')} footer={addButton}>
      <PasskeyIntroduction />
      {passkeys.isPending ? (
        <SkeletonList rowCount={1} />
      ) : (
        <SettingsGroup title={t('listTitle')}>
          {passkeys.data.length === 0 && (
            <SettingsRow icon="key-outline" label={t('empty')} description={t('emptyHelp')} />
          )}
          {passkeys.data.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </SettingsGroup>
      )}
      {!isSupported && <Notice severity="info" message={t('unsupported')} />}
    </Screen>
  );
}
