import type { ColorName } from './colors';

/** The fill and foreground of badges and icon discs. */
export const tones = {
  neutral: { fill: 'neutralFill', foreground: 'textMedium' },
  brand: { fill: 'brandTint', foreground: 'brand' },
  solid: { fill: 'brand', foreground: 'onBrand' },
  warning: { fill: 'warningFill', foreground: 'warning' },
  danger: { fill: 'dangerTint', foreground: 'danger' },
  urgent: { fill: 'danger', foreground: 'onDanger' },
  offline: { fill: 'offlineFill', foreground: 'text' },
} as const satisfies Record<string, { fill: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
