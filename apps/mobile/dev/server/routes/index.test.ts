import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';

import { ROUTES } from '.';

test('the in-memory server has exactly the operations of openapi.yaml', () => {
  const openApiPath = join(__dirname, '../../../../api/openapi.yaml');
  const paths: Record<string, object> = parse(readFileSync(openApiPath, 'utf8')).paths;

  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(ROUTES).sort()).toEqual(operations.sort());
});
