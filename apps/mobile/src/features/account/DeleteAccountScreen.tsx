import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageSubscriptionButton, STORE_NAMES } from '@/billing';
import { BulletList, Button, Card, FieldError, Notice, Screen, TextField } from '@/components';
import { useErrorMessages } from '@/i18n';
import { useServices } from '@/services';
import { useProfile } from '@/session';

import { useDeleteAccount } from './useDeleteAccount';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';
const CONSEQUENCES = ['signOut', 'erased', 'community'] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { getErrorMessage } = useErrorMessages();
  const { billing } = useServices();
  const { subscription } = useProfile();
  const deleteAccount = useDeleteAccount();
  const [typedText, setTypedText] = useState('');

  const store = subscription?.store ?? billing.store;

  return (
    <Screen title={t('deletion.title')}>
      <Card title={t('deletion.warning')} icon="trash-outline" iconTone="danger">
        <BulletList
          color="danger"
          items={CONSEQUENCES.map((key) => t(`deletion.consequences.${key}`))}
        />
      </Card>
      <Notice
        severity={subscription?.willRenew ? 'warning' : 'info'}
        message={t('deletion.subscription', { store: STORE_NAMES[store] })}
      >
        {subscription && <ManageSubscriptionButton store={store} />}
      </Notice>
      <TextField
        label={t('deletion.label', { word: CONFIRMATION_WORD })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {deleteAccount.isError && <FieldError message={getErrorMessage(deleteAccount.error)} />}
      <Button
        variant="danger"
        label={t('deletion.confirm')}
        isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
        isBusy={deleteAccount.isPending}
        onPress={() => deleteAccount.mutate()}
      />
    </Screen>
  );
}
