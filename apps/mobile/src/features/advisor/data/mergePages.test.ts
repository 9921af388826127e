import * as fc from 'fast-check';

import { mergeFirstPage } from './mergePages';

const PAGE_SIZE = 3;

interface Item {
  id: string;
  version: number;
}

const getSortKey = (item: Item) => String(item.version);

function takePage(items: Item[], itemCount: number) {
  const results = items.slice(0, itemCount);
  return { results, nextCursor: itemCount < items.length ? getSortKey(results.at(-1)!) : null };
}

/** Each touch creates its id or moves it to the front, as a reply does to a thread. */
function applyTouches(touchedIds: number[]): Item[] {
  return touchedIds.reduce<Item[]>(
    (items, id, version) => [
      { id: String(id), version },
      ...items.filter((item) => item.id !== String(id)),
    ],
    [],
  );
}

it('always yields a start of the server’s list, with no gap or duplicate', () => {
  const touches = fc.array(fc.nat(12), { maxLength: 15 });
  fc.assert(
    fc.property(touches, touches, fc.integer({ min: 1, max: 12 }), (early, late, storedCount) => {
      const stored = takePage(applyTouches(early), storedCount);
      const serverItems = applyTouches([...early, ...late]);

      const merged = mergeFirstPage(stored, takePage(serverItems, PAGE_SIZE), getSortKey);

      expect(merged.results).toEqual(serverItems.slice(0, merged.results.length));
      if (merged.nextCursor === null) expect(merged.results).toEqual(serverItems);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('keeps the older stored items when they continue the first page', () => {
  const stored = takePage(applyTouches([1, 2, 3, 4, 5]), 5);
  const serverItems = applyTouches([1, 2, 3, 4, 5, 6]);

  const merged = mergeFirstPage(stored, takePage(serverItems, PAGE_SIZE), getSortKey);

  expect(merged).toEqual({ results: serverItems, nextCursor: null });
});
