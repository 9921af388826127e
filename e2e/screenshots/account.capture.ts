import { createAccount } from '../support/accounts';
import { addVirtualAuthenticator } from '../support/passkeys';
import { pressButton, waitForText } from './support/actions';
import { test } from './support/fixtures';

test('account', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  await addVirtualAuthenticator(phone);
  await phone.start(createAccount({ role: 'moderator', scansUsed: 2, queriesUsed: 10 }));
  await waitForText(phone, 'passkeys:offer.title');
  await recorder.captureScreen('passkey-offer');
  await phone.press('passkeys:offer.decline');
  await phone.openTab('account');
  await recorder.captureLongScreen('account');

  await pressButton(phone, 'account:name.edit');
  await phone.fill('account:name.label', 'A display name of forty letters in all');
  await recorder.captureScreen('name');
  await phone.press('common:actions.save');
  await pressButton(phone, 'account:language.title');
  await recorder.captureScreen('language');
  await phone.press('common:actions.close');

  await phone.press('account:rows.passkeys');
  await recorder.captureScreen('passkeys-empty');
  await phone.press('passkeys:add');
  await waitForText(phone, 'passkeys:added');
  await recorder.captureScreen('passkeys');
  await phone.getTranslatedText('passkeys:added').waitFor({ state: 'hidden' });
  await phone.goBack();
  await phone.press('account:data.title');
  await recorder.captureLongScreen('your-data', 2);
  await phone.goBack();
  await phone.press('account:signOut.action');
  await recorder.captureScreen('sign-out');
  await phone.press('common:actions.cancel');
  await phone.press('account:deletion.action');
  await recorder.captureLongScreen('delete');
});
