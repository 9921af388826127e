import { getErrorCode } from './useErrorMessages';

test('a known code is kept', () => {
  expect(getErrorCode({ code: 'rate_limited' })).toBe('rate_limited');
});

test.each([
  null,
  'timeout',
  new Error('Server prose.'),
  { code: 'added_later' },
  { code: 'toString' },
])('%p has the generic code', (error) => {
  expect(getErrorCode(error)).toBe('unknown');
});
