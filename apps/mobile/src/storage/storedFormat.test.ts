import * as fc from 'fast-check';
import { z } from 'zod/v3';

import { parseStored, serializeStored } from './storedFormat';

const FORMAT = { version: 2, schema: z.array(z.string()) };

test('a value is read back as it was written', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (value) => {
      expect(parseStored(FORMAT, serializeStored(FORMAT, value))).toEqual(value);
    }),
    { seed: 1 },
  );
});

test('truncated text reads as null', () => {
  const text = serializeStored(FORMAT, ['first', 'second']);
  for (let length = 0; length < text.length; length++) {
    expect(parseStored(FORMAT, text.slice(0, length))).toBeNull();
  }
});

test('an older version is migrated', () => {
  const format = { ...FORMAT, migrate: (data: unknown) => [data] };

  expect(parseStored(format, '{"version":1,"data":"first"}')).toEqual(['first']);
});

test('a newer version is not interpreted', () => {
  expect(parseStored(FORMAT, '{"version":3,"data":["first"]}')).toBeNull();
});
