import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';
import { parse } from 'yaml';

import { MAX_REASON_LENGTH } from '../entry';
import { createDraft, MAX_PHOTO_COUNT, submissionSchema, TEXT_LIMITS } from './draft';

const OPENAPI_PATH = path.join(__dirname, '../../../../../api/openapi.yaml');
const { schemas } = parse(readFileSync(OPENAPI_PATH, 'utf8')).components;

test.each(Object.entries(TEXT_LIMITS))('the limits of %s are those of the API', (name, limits) => {
  expect({ minLength: 0, ...schemas.EntryContentRequest.properties[name] }).toMatchObject(limits);
});

test('the photo and reason limits are those of the API', () => {
  expect(schemas.EntryContentRequest.properties.photoKeys.maxItems).toBe(MAX_PHOTO_COUNT);
  expect(schemas.RefusalRequest.properties.reason.maxLength).toBe(MAX_REASON_LENGTH);
  expect(schemas.ReportRequest.properties.details.maxLength).toBe(MAX_REASON_LENGTH);
});

test('surrounding whitespace does not count towards a limit', () => {
  const draft = { ...createDraft('en'), plantName: 'Aloe', cautions: 'Test cautions.' };
  const whitespace = fc.string({ unit: fc.constantFrom(' ', '\n', '\u00a0') });
  fc.assert(
    fc.property(fc.nat(90), whitespace, (letterCount, padding) => {
      const title = padding + 'é'.repeat(letterCount) + padding;
      const { success } = submissionSchema.safeParse({ ...draft, title, hasConsent: true });
      expect(success).toBe(letterCount >= 5 && letterCount <= 80);
    }),
    { seed: 1 },
  );
});
