/** Every green is `brand` at an opacity, composited so that each token has one contrast ratio. */
export const colors = {
  page: '#FAFFF0',
  surface: '#FFFFFF',
  inset: '#F2F5F0',

  brand: '#1F5D01',
  brandTrack: '#EDF5E2',
  brandTint: '#E4EFD8',
  onBrand: '#FFFFFF',

  text: '#171717',
  textMedium: '#454545',
  textSecondary: '#666666',

  cardOutline: '#E0ECD3',
  chipOutline: '#CADBBB',
  controlOutline: '#6D965A',
  divider: '#EDF0EA',

  danger: '#A03020',
  dangerOutline: '#D83226',
  dangerDivider: '#F3CCC8',
  dangerTint: '#FDF3F2',
  onDanger: '#FFFFFF',

  warning: '#6B5200',
  warningFill: '#FFEDA3',

  offlineFill: '#E0EDFF',
  neutralFill: '#F0F0F0',

  scrim: 'rgba(23, 23, 23, 0.45)',
  backdrop: '#171717',
  onBackdrop: '#FFFFFF',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;
