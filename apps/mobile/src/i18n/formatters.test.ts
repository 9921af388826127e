import { formatters } from './formatters';

test('a percentage rounds down', () => {
  expect(formatters.en.formatPercent(0.599)).toBe('59%');
});

test('every whole percentage is exact despite floating-point error', () => {
  for (let percent = 0; percent <= 100; percent += 1) {
    expect(formatters.en.formatPercent(percent / 100)).toBe(`${percent}%`);
  }
});

test('a date names the month in the language, on one line', () => {
  expect(formatters.fr.formatDate('2027-02-15T12:00:00Z')).toBe('15\u00A0févr.\u00A02027');
});
