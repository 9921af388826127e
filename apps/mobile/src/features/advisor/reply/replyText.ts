import type { Message } from '../data/types';

export interface ReplyParts {
  /** The first line of an emergency reply, without Markdown. */
  urgentTitle: string | null;
  body: string;
  warnings: string[];
  disclaimer: string | null;
}

/** The server leads an emergency with one bold line, and ends the notes with the disclaimer. */
export function splitReply({ replyType, text, safetyNotes }: Message): ReplyParts {
  const notes = { warnings: safetyNotes.slice(0, -1), disclaimer: safetyNotes.at(-1) ?? null };
  if (replyType !== 'emergency') return { urgentTitle: null, body: text, ...notes };
  const [firstLine = '', ...otherLines] = text.split('\n');
  const urgentTitle = firstLine.replaceAll('*', '');
  return { urgentTitle, body: otherLines.join('\n').trim(), ...notes };
}

/** `poisonWarning` and the warnings precede an answer. In an emergency, what to do now is first. */
export function buildSpokenText(parts: ReplyParts, poisonWarning: string | null = null): string {
  const { urgentTitle, body, warnings, disclaimer } = parts;
  const sections = urgentTitle
    ? [urgentTitle, body, ...warnings]
    : [poisonWarning, ...warnings, body];
  return [...sections, disclaimer].filter(Boolean).join('\n');
}

export interface Statement {
  /** A short opening such as "Fennel:" or "Do not use:", or the empty string. */
  leadIn: string;
  text: string;
}

const LEAD_IN_PATTERN = /^[^:.]{2,40}:(?=\s)/;

/** Splits a safety note after each cited sentence, so that each warning starts a line. */
export function splitStatements(note: string): Statement[] {
  return note
    .replace(/([.!?] (?:\[\d+\])+) /g, '$1\n')
    .split('\n')
    .map((line) => {
      const leadIn = LEAD_IN_PATTERN.exec(line)?.[0] ?? '';
      return { leadIn, text: line.slice(leadIn.length) };
    });
}
