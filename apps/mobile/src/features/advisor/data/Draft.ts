import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { hasErrorCode } from '@/api';

import type { Attempt, StoredDraft } from './draftStorage';
import type { ThreadRepository } from './ThreadRepository';
import type { Exchange } from './types';

/** The thread that a question goes to. With a null `threadId` one is created for `plantName`. */
export interface QuestionTarget {
  threadId: string | null;
  plantName: string | null;
}

interface DraftState extends StoredDraft {
  isSending: boolean;
  error: unknown;
  lastExchange: Exchange | null;
}

interface DraftDependencies {
  repository: ThreadRepository;
  saveDraft: (draft: StoredDraft) => Promise<void>;
  onExchange: (exchange: Exchange) => void;
}

/** The typed text and the unanswered question of one thread. It outlives the thread's screen. */
export class Draft {
  readonly store: StoreApi<DraftState>;

  constructor(
    private readonly dependencies: DraftDependencies,
    stored: StoredDraft | null,
  ) {
    this.store = createStore<DraftState>(() => ({
      text: stored?.text ?? '',
      attempt: stored?.attempt ?? null,
      isSending: false,
      error: null,
      lastExchange: null,
    }));
  }

  get state(): DraftState {
    return this.store.getState();
  }

  setText(text: string): void {
    void this.updateState({ text, error: null });
  }

  /** Never replaces what the user typed. */
  suggestText(text: string): void {
    if (this.state.text === '') this.store.setState({ text });
  }

  discardAttempt(): void {
    void this.updateState({ attempt: null, error: null });
  }

  /** Repeating an unanswered question reuses its key, so the server counts it once. */
  async sendQuestion(question: string, target: QuestionTarget): Promise<void> {
    const { isSending, attempt: previousAttempt, text: typedText } = this.state;
    if (isSending) return;
    const text = question.trim();
    const attempt =
      previousAttempt?.text === text
        ? previousAttempt
        : { text, idempotencyKey: randomUUID(), threadId: target.threadId };
    const keptText = typedText.trim() === '' ? text : typedText;
    await this.updateState({ text: keptText, attempt, isSending: true, error: null });

    try {
      const exchange = await this.postAttempt(attempt, target.plantName);
      this.dependencies.onExchange(exchange);
      await this.updateState({
        text: keptText.trim() === text ? '' : keptText,
        attempt: null,
        isSending: false,
        lastExchange: exchange,
      });
    } catch (error) {
      const isRefused = hasErrorCode(error, 'quota_exceeded', 'not_found', 'validation_failed');
      await this.updateState({ isSending: false, error, ...(isRefused && { attempt: null }) });
    }
  }

  private async postAttempt(attempt: Attempt, plantName: string | null): Promise<Exchange> {
    const { repository } = this.dependencies;
    const threadId = attempt.threadId ?? (await repository.createThread(plantName)).id;
    await this.updateState({ attempt: { ...attempt, threadId } });
    return repository.askQuestion(threadId, attempt.text, attempt.idempotencyKey);
  }

  /** A full disk must not block a question, which may be an emergency. */
  private async updateState(changes: Partial<DraftState>): Promise<void> {
    this.store.setState(changes);
    await this.dependencies.saveDraft(this.state).catch(() => undefined);
  }
}
