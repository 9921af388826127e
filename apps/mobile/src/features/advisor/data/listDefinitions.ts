import { z, type ZodType } from 'zod/v3';

import type { Page } from '@/api';
import { createShapeSchema, type StoredFormat } from '@/storage';

import type { ListDefinition } from './StoredList';
import type { Message, Thread } from './types';

export const MESSAGE_DIRECTORY = 'advisor/messages';

const threadShape = z.object({ id: z.string(), title: z.string(), updatedAt: z.string() });

const messageShape = z.object({
  id: z.string(),
  text: z.string(),
  scientificNames: z.array(z.string()),
  safetyNotes: z.array(z.string()),
  followUps: z.array(z.string()),
  sources: z.array(z.object({ citation: z.string() })),
  referencePhotos: z.array(z.object({ url: z.string() })),
});

function createPageFormat<Item>(itemShape: ZodType): StoredFormat<Page<Item>> {
  const results = z.array(createShapeSchema<Item>(itemShape));
  return { version: 1, schema: z.object({ results, nextCursor: z.string().nullable() }) };
}

const MESSAGE_FORMAT = createPageFormat<Message>(messageShape);

export const THREAD_LIST: ListDefinition<Thread> = {
  apiPath: '/threads',
  fileName: 'advisor/threads.json',
  format: createPageFormat(threadShape),
  getSortKey: (thread) => thread.updatedAt,
};

export function defineMessageList(threadId: string): ListDefinition<Message> {
  return {
    apiPath: `/threads/${threadId}/messages`,
    fileName: `${MESSAGE_DIRECTORY}/${threadId}.json`,
    format: MESSAGE_FORMAT,
    getSortKey: (message) => message.createdAt,
  };
}
