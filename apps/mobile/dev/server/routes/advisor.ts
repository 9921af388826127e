import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api';

import { createQuestion, createReply, type ReplyKind } from '../fixtures/messages';
import {
  createPage,
  createResponse,
  NO_CONTENT,
  requireFound,
  type Routes,
  type ServerRequest,
} from '../routing';
import { consumeQuota, type ServerAccount } from '../ServerState';

const MAX_TITLE_LENGTH = 60;

type MessagePair = Pick<Schemas['Exchange'], 'question' | 'reply'>;

export interface ServerThread {
  thread: Schemas['Thread'];
  /** Newest first. */
  messages: Schemas['Message'][];
  exchangesByIdempotencyKey: Map<string, MessagePair>;
}

export function addThread(account: ServerAccount, plantName: string | null = null): ServerThread {
  const updatedAt = new Date().toISOString();
  const record = {
    thread: { id: randomUUID(), title: '', plantName, lastQuestion: '', updatedAt },
    messages: [],
    exchangesByIdempotencyKey: new Map(),
  };
  account.threads.unshift(record);
  return record;
}

export function addExchange(
  account: ServerAccount,
  record: ServerThread,
  text: string,
  replyKind: ReplyKind = 'answer',
): MessagePair {
  const { thread, messages } = record;
  const question = createQuestion(
    { threadId: thread.id, language: account.profile.language },
    text,
  );
  const reply = createReply(question, replyKind, messages.length / 2 + 1);
  if (reply.countsAsQuery) consumeQuota(account, 'queries');
  messages.unshift(reply, question);
  thread.title ||= text.slice(0, MAX_TITLE_LENGTH);
  thread.lastQuestion = text;
  thread.updatedAt = reply.createdAt;
  account.threads = [record, ...account.threads.filter((other) => other !== record)];
  return { question, reply };
}

function findThread({ account, pathParams }: ServerRequest): ServerThread {
  return requireFound(account.threads.find(({ thread }) => thread.id === pathParams.id));
}

export const advisorRoutes: Routes = {
  'GET /threads': ({ account, query }) => {
    const answeredThreads = account.threads.filter(({ messages }) => messages.length > 0);
    return createPage(
      answeredThreads.map(({ thread }) => thread),
      query.cursor,
    );
  },

  'POST /threads': ({ account, body }: ServerRequest<Schemas['NewThreadRequest']>) =>
    createResponse(addThread(account, body.plantName).thread, 201),

  'GET /threads/{id}': (request) => createResponse(findThread(request).thread),

  'PATCH /threads/{id}': (request: ServerRequest<Schemas['PatchedThreadUpdateRequest']>) =>
    createResponse(Object.assign(findThread(request).thread, request.body)),

  'DELETE /threads/{id}': (request) => {
    const deletedThread = findThread(request);
    request.account.threads = request.account.threads.filter((other) => other !== deletedThread);
    return NO_CONTENT;
  },

  'GET /threads/{id}/messages': (request) =>
    createPage(findThread(request).messages, request.query.cursor),

  'POST /threads/{id}/messages': (request: ServerRequest<Schemas['QuestionRequest']>) => {
    const { state, account, headers, body } = request;
    const record = findThread(request);
    const key = requireFound(headers['idempotency-key']);
    const exchange =
      record.exchangesByIdempotencyKey.get(key) ??
      addExchange(account, record, body.text, state.nextReplyKinds.shift());
    record.exchangesByIdempotencyKey.set(key, exchange);
    const { planState } = account.profile;
    return createResponse<Schemas['Exchange']>({ ...exchange, thread: record.thread, planState });
  },
};
