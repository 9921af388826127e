import { useState } from 'react';

import type { MessagePair } from './groupExchanges';

/**
 * Returns `pendingQuestion` until `exchanges` holds its reply. A refresh of the thread can store
 * that reply long before the question's own request ends.
 */
export function useUnansweredQuestion(
  pendingQuestion: string | null,
  exchanges: readonly MessagePair[],
): string | null {
  const newest = exchanges.at(-1);
  const [replyIdAtSend, setReplyIdAtSend] = useState(newest?.reply.id);
  const hasNewReply = newest?.reply.id !== replyIdAtSend;
  if (pendingQuestion === null && hasNewReply) setReplyIdAtSend(newest?.reply.id);

  return hasNewReply && newest?.question?.text === pendingQuestion ? null : pendingQuestion;
}
