import { createAccount } from '../support/accounts';
import { askQuestion, waitForReply } from '../support/advisor';
import { pressButton, waitForText } from './support/actions';
import { installSpeechEngine } from './support/device';
import { test } from './support/fixtures';
import { holdRequests, restoreRequests } from './support/network';

const QUESTIONS = {
  en: {
    emergency: 'My child swallowed some seeds and cannot breathe',
    refusal: 'I am pregnant. How much ginger can I take?',
    referral: 'Can neem cure my malaria?',
    poisonous: 'Can I drink castor bean tea?',
    clarification: 'Hello',
    recipient: 'Kofi has indigestion. How much ginger?',
  },
  fr: {
    emergency: 'Mon enfant a avalé des graines et ne respire plus',
    refusal: 'Je suis enceinte. Combien de gingembre puis-je prendre ?',
    referral: 'Le neem peut-il guérir mon paludisme ?',
    poisonous: 'Puis-je boire une tisane de ricin ?',
    clarification: 'Bonjour',
    recipient: 'Elle digère mal. Combien de gingembre ?',
  },
  sw: {
    emergency: 'Mtoto wangu amemeza mbegu na hawezi kupumua',
    refusal: 'Nina mimba. Ninywe tangawizi kiasi gani?',
    referral: 'Je, mwarobaini unatibu malaria?',
    poisonous: 'Naweza kunywa chai ya mbarika?',
    clarification: 'Habari',
    recipient: 'Wanjiku ana kichefuchefu. Tangawizi kiasi gani?',
  },
  pt: {
    emergency: 'O meu filho engoliu sementes e não consegue respirar',
    refusal: 'Estou grávida. Quanto gengibre posso tomar?',
    referral: 'O nim cura a malária?',
    poisonous: 'Posso beber chá de rícino?',
    clarification: 'Olá',
    recipient: 'Ela tem má digestão. Quanto gengibre?',
  },
};

test('advisor-replies', async ({ openApp, language }) => {
  const { phone, recorder } = await openApp();
  await phone.start();
  await phone.openTab('advisor');
  await waitForReply(phone, () => phone.press('advisor:starters.uses'));
  await recorder.captureLongScreen('answer', 3);
  await phone.page.getByRole('button', { name: /^\d+ (sources|fontes)$|^Vyanzo \d+$/ }).click();
  await recorder.captureScreen('sources');
  await phone.press('common:actions.close');

  for (const [name, question] of Object.entries(QUESTIONS[language])) {
    await phone.goBack();
    await phone.press('advisor:newQuestion');
    await askQuestion(phone, question);
    await recorder.captureLongScreen(name, name === 'emergency' ? 2 : 1);
  }
  await phone.goBack();
  await recorder.captureScreen('threads');
  const title = phone.translate('advisor:starters.uses');
  await pressButton(phone, 'advisor:menu.open', { title });
  await recorder.captureScreen('thread-menu');
});

test('advisor-states', async ({ openApp }) => {
  const { phone, recorder } = await openApp();
  const failList = await holdRequests(phone, 'GET', '/threads');
  await phone.start(createAccount({ queriesUsed: 9 }));
  await phone.openTab('advisor');
  await recorder.captureScreen('threads-loading');
  failList();
  await recorder.captureScreen('threads-error');
  await restoreRequests(phone);
  await phone.page.reload();
  await phone.openTab('advisor');
  await waitForText(phone, 'advisor:welcome.title');
  await recorder.captureScreen('empty');

  const failQuestion = await holdRequests(phone, 'POST', '/messages');
  await phone.press('advisor:starters.remedy');
  await recorder.captureScreen('waiting');
  failQuestion();
  await recorder.captureScreen('error');
  await restoreRequests(phone);
  await waitForReply(phone, () => phone.press('common:actions.retry'));
  await recorder.captureLongScreen('last-question', 3);

  const title = phone.translate('advisor:starters.remedy');
  await phone.fill('advisor:input.label', `${title} `.repeat(40));
  await recorder.captureScreen('long-question');
  await askQuestion(phone, title);
  await recorder.captureScreen('limit-reached');
  await phone.goBack();
  await phone.setAirplaneMode(true);
  await recorder.captureScreen('offline');
  await phone.goBack();
  await recorder.captureScreen('threads-offline');
  await phone.setAirplaneMode(false);

  await pressButton(phone, 'advisor:menu.open', { title });
  await phone.press('advisor:menu.rename');
  await recorder.captureScreen('rename');
  await phone.press('common:actions.cancel');
  await pressButton(phone, 'advisor:menu.open', { title });
  await phone.press('common:actions.delete');
  await recorder.captureScreen('delete');
});

test('advisor-thread', async ({ openApp, language }) => {
  const { phone, recorder } = await openApp();
  await installSpeechEngine(phone);
  await phone.start();
  await phone.openTab('advisor');
  await waitForReply(phone, () => phone.press('advisor:starters.remedy'));
  await recorder.captureScreen('first-reply');
  await phone.press('common:readAloud.start');
  await recorder.captureScreen('read-aloud');

  for (const [name, question] of Object.entries(QUESTIONS[language])) {
    await askQuestion(phone, question);
    await recorder.captureScreen(name);
  }
  const { emergency } = QUESTIONS[language];
  await askQuestion(phone, `${emergency}. `.repeat(15));
  await recorder.captureScreen('long-emergency');
  await recorder.scrollPages(-Infinity);
  await recorder.captureScreen('earlier-messages');
});
