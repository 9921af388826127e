import { useStore } from 'zustand';

import { useProfile } from '@/session';

import type { Draft } from '../data/Draft';

/**
 * The question to show in the thread while its reply is awaited. At zero quota the server will
 * probably refuse it, so it stays in the input.
 */
export function usePendingQuestion(draft: Draft): string | null {
  const hasQueriesLeft = useProfile().planState.queries.remaining > 0;
  const question = useStore(draft.store, (state) => (state.isSending ? state.attempt?.text : null));
  return hasQueriesLeft ? (question ?? null) : null;
}
