import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, ConfirmDialog, SettingsRow } from '@/components';
import { useSession } from '@/session';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const [keepResultsOpen, setKeepResultsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label={t('signOut.action')}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => void session.signOut({ keepResultsOpen })}
        onCancel={() => setIsConfirming(false)}
      >
        <CheckboxRow
          label={t('signOut.keepResults')}
          description={t('signOut.keepResultsHelp')}
          isChecked={keepResultsOpen}
          onChange={setKeepResultsOpen}
        />
      </ConfirmDialog>
    </>
  );
}
