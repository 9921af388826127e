import type { Message } from '../data/types';

export interface MessagePair {
  /** Missing when it is on a page that has not been downloaded. */
  question?: Message;
  reply: Message;
}

/** Pairs each reply with its question, oldest first. `messages` is newest first. */
export function groupExchanges(messages: Message[]): MessagePair[] {
  return messages
    .flatMap((message, index) => {
      if (message.role !== 'assistant') return [];
      const previous = messages[index + 1];
      return [{ question: previous?.role === 'user' ? previous : undefined, reply: message }];
    })
    .reverse();
}
