import { generateEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/passkeys';
import type { Phone } from './support/Phone';
import { getApiUrl } from './support/stack';

async function buyPractitioner(phone: Phone): Promise<void> {
  await phone.openTab('account');
  await phone.press('account:plan.open');
  await phone.page.getByRole('button', { name: 'Choose Practitioner' }).click();
  await phone.page.getByRole('button', { name: 'Pay', exact: true }).click();
}

async function deleteAccount(phone: Phone): Promise<void> {
  await phone.openTab('account');
  await phone.press('account:deletion.action');
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.press('account:deletion.confirm');
}

async function signOut(phone: Phone): Promise<void> {
  await phone.openTab('account');
  await phone.press('account:signOut.action');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

test('Acceptance check 10: Purchase', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();

  await buyPractitioner(phone);

  await expect(phone.getControl('account:plan.open')).toBeVisible();
  await expect(phone.getControl('common:plans.practitioner', 'heading')).toBeVisible();
  await phone.openTab('scan');
  await expect(phone.getText('300 scans left')).toBeVisible();
});

test('Acceptance check 11: Account deletion', async ({ openPhone }) => {
  const email = generateEmail();
  const phone = await openPhone();
  await phone.start(email);
  await phone.press('scanner:shutter');
  await expect(phone.getControl('plant:askAdvisor')).toBeVisible();
  await phone.goBack();

  await deleteAccount(phone);

  await expect(phone.page.getByRole('radio', { name: 'Kiswahili' })).toBeVisible();
  await phone.start(email);
  await expect(phone.getText('5 scans left')).toBeVisible();
  await phone.openTab('library');
  await expect(phone.getText('Scan a plant to start your library')).toBeVisible();
});

test('a new account restores the subscription of a deleted one', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();
  await buyPractitioner(phone);
  await deleteAccount(phone);
  await phone.start();

  await phone.openTab('account');
  await phone.press('account:plan.open');
  await phone.press('plans:restore');

  await expect(phone.getText('300 of 300')).toBeVisible();
});

test('a sign-out without a connection revokes the token on reconnection', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();
  const token = await phone.page.evaluate(() => localStorage.getItem('sessionToken'));
  const fetchProfileStatus = async (): Promise<number> => {
    const headers = { Authorization: `Bearer ${token}` };
    return (await fetch(`${getApiUrl('fake')}/me`, { headers })).status;
  };
  await phone.setAirplaneMode(true);
  await signOut(phone);
  await expect(phone.getControl('signIn:sendCode')).toBeVisible();
  expect(await fetchProfileStatus()).toBe(200);

  await phone.setAirplaneMode(false);

  await expect.poll(fetchProfileStatus).toBe(401);
});

test('a passkey signs in until it is removed', async ({ openPhone }) => {
  const email = generateEmail();
  const phone = await openPhone();
  await addVirtualAuthenticator(phone);
  await phone.start(email);
  await phone.press('passkeys:add');
  await expect(phone.getTranslatedText('passkeys:added')).toBeVisible();
  await signOut(phone);

  await phone.press('passkeys:signIn');

  await phone.openTab('account');
  await expect(phone.getText(email)).toBeVisible();

  await phone.press('account:rows.passkeys');
  await phone.page.getByRole('button', { name: 'Remove Browser' }).click();
  await phone.press('passkeys:remove.confirm');
  await expect(phone.getTranslatedText('passkeys:empty')).toBeVisible();
  await phone.goBack();
  await signOut(phone);
  await phone.press('passkeys:signIn');
  await expect(phone.getTranslatedText('errors:codes.invalid_passkey')).toBeVisible();
});
