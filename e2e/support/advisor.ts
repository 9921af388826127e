// Steps in the Advisor that the tests and the screenshot tours share.
import type { Schemas } from '../../apps/mobile/src/api/types';
import type { Phone } from './Phone';

/** Runs `sendQuestion` and returns the body of the server's response. */
export async function waitForReply(
  phone: Phone,
  sendQuestion: () => Promise<void>,
): Promise<Schemas['Exchange']> {
  const response = phone.page.waitForResponse(
    (candidate) => candidate.url().endsWith('/messages') && candidate.request().method() === 'POST',
  );
  await sendQuestion();
  return (await response).json();
}

export async function askQuestion(phone: Phone, question: string): Promise<Schemas['Exchange']> {
  await phone.fill('advisor:input.label', question);
  return waitForReply(phone, () => phone.press('advisor:input.send'));
}
