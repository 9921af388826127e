import { createAccount } from './support/accounts';
import { askQuestion, waitForReply } from './support/advisor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const QUESTION = 'What is moringa used for?';

async function openNewThread(phone: Phone): Promise<void> {
  await phone.openTab('advisor');
  await phone.press('advisor:writeQuestion');
}

async function expectQueriesLeft(phone: Phone, count: number): Promise<void> {
  await expect(phone.getTranslatedText('common:quota.queries', { count })).toBeVisible();
}

test('Acceptance check 4: Trial query limit', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start(createAccount({ queriesUsed: 10 }));
  await openNewThread(phone);

  await askQuestion(phone, QUESTION);

  await expect(phone.getTranslatedText('plans:limit.queries', { limit: 10 })).toBeVisible();
  await phone.goBack();
  await expect(phone.getControl('advisor:input.label', 'textbox')).toHaveValue(QUESTION);
  await expect(phone.getTranslatedText('advisor:welcome.title')).toBeVisible();
  const threadList = phone.page.waitForResponse(
    (response) => response.url().endsWith('/threads') && response.request().method() === 'GET',
  );
  await phone.page.reload();
  expect((await (await threadList).json()).results).toEqual([]);
});

test('Acceptance check 5: Follow-up chips', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();
  await phone.openTab('advisor');
  const { reply } = await waitForReply(phone, () => phone.press('advisor:starters.uses'));
  await expectQueriesLeft(phone, 9);
  const followUp = reply.followUps[0]!;

  const { question } = await waitForReply(phone, () =>
    phone.page.getByRole('button', { name: followUp }).click(),
  );

  expect(question.text).toBe(followUp);
  await expectQueriesLeft(phone, 8);
});

test('Acceptance check 7: Language switch', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start();
  await phone.openTab('account');

  await phone.page.getByRole('button', { name: 'Language, English' }).click();
  await phone.page.getByRole('radio', { name: 'Kiswahili' }).click();

  phone.language = 'sw';
  await expect(phone.getTab('advisor')).toContainText('Mshauri');
  await openNewThread(phone);
  const { reply } = await askQuestion(phone, QUESTION);
  expect(reply.language).toBe('sw');
  await expect(phone.getText(/Mlonge \(Moringa oleifera\)/)).toBeVisible();
});

test('an emergency is answered free at zero quota', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.start(createAccount({ queriesUsed: 10 }));
  await openNewThread(phone);

  const { planState } = await askQuestion(
    phone,
    'My child swallowed some seeds and cannot breathe',
  );

  await expect(phone.getText('Seek urgent care now.')).toBeInViewport();
  expect(planState.queries.used).toBe(10);
  await phone.press('advisor:urgent.action');
  await expect(phone.getControl('common:emergency', 'heading')).toBeVisible();
});

test('a reply after a long one opens at its first line', async ({ openPhone }) => {
  const phone = await openPhone({ viewport: { width: 320, height: 640 } });
  await phone.start();
  await phone.openTab('advisor');
  await phone.press('advisor:starters.remedy');
  await expectQueriesLeft(phone, 9);

  await askQuestion(phone, 'A snake bit my brother');

  await expect(phone.getText('Seek urgent care now.')).toBeInViewport();
});
