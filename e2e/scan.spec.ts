import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createPlainPhoto, getReferencePhoto } from './support/photos';

async function expectScansLeft(phone: Phone, count: number) {
  await expect(phone.getTranslatedText('common:quota.scans', { count })).toBeVisible();
}

test('Acceptance check 1: Trial scan', async ({ openPhone }) => {
  const cameraPhoto = getReferencePhoto('carica-papaya-1.jpg');
  const phone = await openPhone({ classifier: 'real', cameraPhoto });
  await phone.start();
  await expectScansLeft(phone, 5);

  await phone.press('scanner:shutter');

  await expect(phone.getControl('plant:askAdvisor')).toBeVisible();
  await expect(phone.getText('Carica papaya')).toBeVisible();
  await phone.goBack();
  await expectScansLeft(phone, 4);
});

test('Acceptance check 2: Scan that finds nothing', async ({ openPhone }) => {
  const phone = await openPhone({ classifier: 'real', cameraPhoto: createPlainPhoto('blankWall') });
  await phone.start();

  await phone.press('scanner:shutter');

  await expect(phone.getText('No plant found')).toBeVisible();
  await phone.goBack();
  await expectScansLeft(phone, 5);
});

test('Acceptance check 3: Uncertain match', async ({ openPhone }) => {
  const phone = await openPhone({ cameraPhoto: createPlainPhoto('uncertain') });
  await phone.start();

  await phone.press('scanner:shutter');

  await expect(phone.getText('Uncertain match')).toBeVisible();
  for (const name of ['Azadirachta indica', 'Melia azedarach', 'Moringa oleifera']) {
    await expect(phone.getText(name)).toBeVisible();
  }
  await expect(phone.getControl('plant:retake')).toBeVisible();
});

test('Acceptance check 8: Camera permission', async ({ openPhone }) => {
  const phone = await openPhone({ cameraPermission: 'denied' });

  await phone.start();

  await expect(phone.getTranslatedText('scanner:camera.denied.text')).toBeVisible();
  await expect(phone.getControl('scanner:camera.openSettings')).toBeVisible();
  await phone.choosePhoto(createPlainPhoto('identified'));
  await expect(phone.getText('Moringa oleifera')).toBeVisible();
});

test('castor shows the danger banner and no dose', async ({ openPhone }) => {
  const phone = await openPhone({ classifier: 'real' });
  await phone.start();

  await phone.choosePhoto(getReferencePhoto('ricinus-communis-1.jpg'));

  await expect(phone.getTranslatedText('plant:danger.title')).toBeVisible();
  await expect(phone.getText('Ricinus communis')).toBeVisible();
  await expect(phone.getTranslatedText('plant:sections.dosage')).toBeHidden();
});

test('the shutter opens Plans when no scan is left', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start(createAccount({ scansUsed: 5 }));

  await phone.press('scanner:shutter');

  await expect(phone.getTranslatedText('common:plans.practitioner')).toBeVisible();
});
