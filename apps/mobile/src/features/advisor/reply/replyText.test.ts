import * as fc from 'fast-check';

import { createQuestion, createReply } from '../../../../dev/server/fixtures/messages';
import { buildSpokenText, splitReply, splitStatements } from './replyText';

const question = createQuestion({ threadId: 'thread', language: 'en' }, 'Question');
const safetyNotes = ['Warning.', 'Disclaimer.'];

it('reads the warnings of an answer before its text', () => {
  const reply = { ...createReply(question, 'answer', 1), text: 'Answer.', safetyNotes };

  expect(buildSpokenText(splitReply(reply))).toBe('Warning.\nAnswer.\nDisclaimer.');
});

it('reads the instructions of an emergency first', () => {
  const text = '**Seek urgent care now.**\n\nGo to hospital.';
  const reply = { ...createReply(question, 'emergency', 1), text, safetyNotes };

  expect(buildSpokenText(splitReply(reply))).toBe(
    'Seek urgent care now.\nGo to hospital.\nWarning.\nDisclaimer.',
  );
});

it('starts a statement after each cited sentence', () => {
  expect(splitStatements('Fennel: A warning [1] continues. [1][2] Do not use: never.')).toEqual([
    { leadIn: 'Fennel:', text: ' A warning [1] continues. [1][2]' },
    { leadIn: 'Do not use:', text: ' never.' },
  ]);
});

it('loses no text of a safety note', () => {
  const words = fc.array(fc.constantFrom('Fennel:', 'risk', 'harm.', '[1]', '[2][13]', '4:1'));
  fc.assert(
    fc.property(words, (noteWords) => {
      const note = noteWords.join(' ');
      const lines = splitStatements(note).map(({ leadIn, text }) => leadIn + text);
      expect(lines.join(' ')).toBe(note);
    }),
    { seed: 1 },
  );
});
