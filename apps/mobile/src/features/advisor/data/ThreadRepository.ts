import { ignoreNotFound, type Page, type Schemas } from '@/api';

import { removeStoredDraft } from './draftStorage';
import { defineMessageList, MESSAGE_DIRECTORY, THREAD_LIST } from './listDefinitions';
import { joinItems } from './mergePages';
import { type ListDependencies, StoredList } from './StoredList';
import type { Exchange, Message, Thread } from './types';

const REPLY_TIMEOUT_MS = 45_000;
/** The messages of older threads are downloaded when the user opens them. */
const RESTORED_THREAD_COUNT = 20;

export type ThreadChanges = Schemas['PatchedThreadUpdateRequest'];

/** A thread's `updatedAt` is the time of its last reply. */
export function hasNewestReply(messages: Page<Message> | null, thread: Thread): boolean {
  const newestMessage = messages?.results[0];
  if (!newestMessage) return false;
  return Date.parse(newestMessage.createdAt) >= Date.parse(thread.updatedAt);
}

/** Changes threads on the server, then in the phone's copy. */
export class ThreadRepository {
  readonly threadList: StoredList<Thread>;

  constructor(private readonly dependencies: ListDependencies) {
    this.threadList = new StoredList(dependencies, THREAD_LIST);
  }

  getMessageList(threadId: string): StoredList<Message> {
    return new StoredList(this.dependencies, defineMessageList(threadId));
  }

  /** The thread is listed only after its first reply. */
  async createThread(plantName: string | null): Promise<Thread> {
    return (await this.dependencies.api.post<Thread>('/threads', { plantName })).data;
  }

  async updateThread(threadId: string, changes: ThreadChanges): Promise<void> {
    const { data } = await this.dependencies.api.patch<Thread>(`/threads/${threadId}`, changes);
    await this.threadList.updateItems((threads) =>
      threads.map((thread) => (thread.id === threadId ? data : thread)),
    );
  }

  async deleteThread(threadId: string): Promise<void> {
    await this.dependencies.api.delete(`/threads/${threadId}`).catch(ignoreNotFound);
    await this.removeThreadFiles(threadId);
    await this.threadList.updateItems((threads) => threads.filter(({ id }) => id !== threadId));
  }

  async askQuestion(threadId: string, text: string, idempotencyKey: string): Promise<Exchange> {
    const { data: exchange } = await this.dependencies.api.post<Exchange>(
      `/threads/${threadId}/messages`,
      { text },
      { timeout: REPLY_TIMEOUT_MS, headers: { 'Idempotency-Key': idempotencyKey } },
    );
    await this.storeExchange(exchange);
    return exchange;
  }

  /** Downloads the messages that a new phone lacks, and removes those of deleted threads. */
  async syncMessageFiles(): Promise<void> {
    const fileNames = await this.dependencies.storage.files.listFileNames(MESSAGE_DIRECTORY);
    const storedIds = fileNames.map((fileName) => fileName.replace(/\.json$/, ''));
    const threads = await this.threadList.readPage();
    const listedIds = threads?.results.map((thread) => thread.id) ?? [];

    if (threads?.nextCursor === null) {
      const deletedIds = storedIds.filter((id) => !listedIds.includes(id));
      await Promise.all(deletedIds.map((id) => this.removeThreadFiles(id)));
    }
    for (const id of listedIds.slice(0, RESTORED_THREAD_COUNT)) {
      const messageList = this.getMessageList(id);
      if (storedIds.includes(id) || (await messageList.readPage())) continue;
      await messageList.downloadFirstPage();
    }
  }

  private async storeExchange({ question, reply, thread }: Exchange): Promise<void> {
    const messageList = this.getMessageList(thread.id);
    const knownThread = (await this.threadList.readPage())?.results.find(
      ({ id }) => id === thread.id,
    );
    const hasGap = knownThread && !hasNewestReply(await messageList.readPage(), knownThread);

    // A repeated request returns messages that a refresh may have stored already.
    await messageList.updateItems((messages) =>
      messages.some(({ id }) => id === reply.id) ? messages : [reply, question, ...messages],
    );
    await this.threadList.updateItems((threads) => joinItems([thread], threads));
    if (hasGap) messageList.downloadFirstPage().catch(() => undefined);
  }

  private async removeThreadFiles(threadId: string): Promise<void> {
    await this.getMessageList(threadId).removeFile();
    await removeStoredDraft(this.dependencies.storage, threadId);
  }
}
