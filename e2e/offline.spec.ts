import { generateEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { getReferencePhoto } from './support/photos';

async function scanMoringa(phone: Phone) {
  await phone.press('scanner:shutter');
  await expect(phone.getControl('plant:askAdvisor')).toBeVisible();
  await phone.goBack();
}

test('Acceptance check 6: Offline library', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();
  await scanMoringa(phone);
  // A restart leaves only what is stored on the phone.
  await phone.page.route('http://localhost:8000/**', (route) => route.abort());
  await phone.page.reload();
  await expect(phone.getTab('library')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.openTab('library');
  await phone.getText('Moringa oleifera').click();

  for (const section of ['safety', 'uses', 'preparation', 'dosage']) {
    await expect(phone.getTranslatedText(`plant:sections.${section}`)).toBeVisible();
  }
  const photo = phone.getControl('plant:photo.open').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 960);
});

test('a photo taken offline is identified on reconnection', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();
  await phone.setAirplaneMode(true);
  await phone.press('scanner:shutter');
  await phone.openTab('library');
  await expect(phone.getText('Waiting for connection')).toBeVisible();

  await phone.setAirplaneMode(false);

  await expect(phone.getText('Moringa oleifera')).toBeVisible();
});

test('offline, mwarobaini opens neem with its warning for children', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();
  await phone.openTab('library');
  await phone.press('library:segments.guide', 'tab');
  await expect(phone.getText(/^\d+ plants$/)).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.fill('guide:search.label', 'mwarobaini');
  await phone.getText('Azadirachta indica').click();

  await expect(phone.getText(/Children under 12/i)).toBeVisible();
});

test('a new phone restores the results', async ({ openPhone }) => {
  const email = generateEmail();
  const oldPhone = await openPhone();
  await oldPhone.start(email);
  await scanMoringa(oldPhone);

  const newPhone = await openPhone();
  await newPhone.start(email);
  await newPhone.openTab('library');

  await expect(newPhone.getText('Moringa oleifera')).toBeVisible();
});

test('a scan succeeds at its first attempt at 200 kbit/s and 400 ms', async ({ openPhone }) => {
  const phone = await openPhone({ classifier: 'real' });
  await phone.start();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 400,
    downloadThroughput: 25_000,
    uploadThroughput: 25_000,
  });
  const firstAttempt = phone.page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/scans'),
  );

  await phone.choosePhoto(getReferencePhoto('carica-papaya-1.jpg'));

  // A request that reaches the app's timeout is aborted, and has no response.
  expect((await (await firstAttempt).response())?.status()).toBe(200);
  await expect(phone.getControl('plant:askAdvisor')).toBeVisible();
});
