import type { Page } from '@/api';

export interface Identified {
  id: string;
}

/** Concatenates two lists. An item of `newer` replaces the item of `older` with the same id. */
export function joinItems<Item extends Identified>(newer: Item[], older: Item[]): Item[] {
  const newerIds = new Set(newer.map((item) => item.id));
  return [...newer, ...older.filter((item) => !newerIds.has(item.id))];
}

/**
 * Replaces the start of `stored` with the server's first page. The older stored items are kept
 * only when they continue that page, so the result never has a gap.
 */
export function mergeFirstPage<Item extends Identified>(
  stored: Page<Item> | null,
  firstPage: Page<Item>,
  getSortKey: (item: Item) => string,
): Page<Item> {
  const lastItem = firstPage.results.at(-1);
  if (!stored || !lastItem || firstPage.nextCursor === null) return firstPage;
  const overlapIndex = stored.results.findIndex(
    (item) => item.id === lastItem.id && getSortKey(item) === getSortKey(lastItem),
  );
  if (overlapIndex < 0) return firstPage;
  const olderItems = stored.results.slice(overlapIndex + 1);
  return { results: joinItems(firstPage.results, olderItems), nextCursor: stored.nextCursor };
}
