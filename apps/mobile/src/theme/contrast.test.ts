import { type ColorName, colors } from './colors';
import { tones } from './tones';

const MIN_TEXT_RATIO = 4.5;
const MIN_BOUNDARY_RATIO = 3;

function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(foreground: ColorName, background: ColorName) {
  const luminances = [getLuminance(colors[foreground]), getLuminance(colors[background])];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

test('the ratio matches the published value for the brand colour on white', () => {
  expect(getContrastRatio('brand', 'surface')).toBeCloseTo(8, 1);
});

test.each([
  ...combineColors(
    ['text', 'textMedium', 'textSecondary', 'brand', 'danger', 'warning'],
    ['page', 'surface', 'inset', 'brandTrack', 'brandTint', 'dangerTint'],
  ),
  ...combineColors(['text', 'brand'], ['warningFill', 'offlineFill']),
  ...combineColors(['onBackdrop'], ['backdrop']),
  ...Object.values(tones).map(({ foreground, fill }) => [foreground, fill] as const),
])('%s text on %s meets WCAG AA', (foreground, background) => {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
});

test.each(combineColors(['controlOutline', 'dangerOutline'], ['page', 'surface']))(
  'the %s boundary on %s meets WCAG AA',
  (foreground, background) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_BOUNDARY_RATIO);
  },
);
