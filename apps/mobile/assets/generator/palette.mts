/** The colours of one material: its outline, then four shades from darkest to lightest. */
export type Ramp = readonly [string, string, string, string, string];

export const LEAF: Ramp = ['#12380A', '#25660F', '#3F8A1E', '#68B032', '#A5D85A'];
export const DARK_LEAF: Ramp = ['#0E2E0B', '#17490F', '#24631A', '#377F24', '#5BA334'];
export const YOUNG_LEAF: Ramp = ['#12380A', '#4C9622', '#78BE37', '#A5D85A', '#DDF49A'];
export const ALOE: Ramp = ['#10382C', '#25684F', '#3D8C68', '#68B288', '#B5E0B8'];
export const DRY_LEAF: Ramp = ['#3F3A10', '#6F7020', '#969632', '#BDB74D', '#E0D880'];
export const BARK: Ramp = ['#3A2418', '#70492F', '#96694A', '#B88C66', '#D8B48A'];
export const ROOT: Ramp = ['#3A2418', '#C79A62', '#E4C38C', '#F6E2B3', '#FFF6DA'];
export const SOIL: Ramp = ['#2A180F', '#432817', '#58361F', '#70482A', '#8F6540'];
export const CLAY: Ramp = ['#4A1E10', '#96401F', '#BF5C2C', '#DC7F45', '#F2A96E'];
export const STRAW: Ramp = ['#4D3010', '#A06E28', '#C9963E', '#E6BC62', '#F8E09A'];
export const PETAL: Ramp = ['#5A1226', '#9C1F3E', '#D23C55', '#F06B74', '#FFA9A0'];
export const GOLD: Ramp = ['#5C3D08', '#C98A14', '#EDB225', '#FBD44E', '#FFF0A0'];
export const PAPER: Ramp = ['#4A3D22', '#CDBF94', '#E8DDB8', '#FAF3D8', '#FFFDF2'];
export const CLOUD: Ramp = ['#33486B', '#9DB4D6', '#C3D6F0', '#E4EFFF', '#FFFFFF'];

export const BRAND = '#1F5D01';
export const HALO = '#E9F4D8';
export const SHADOW = '#CADBBB';
export const SUN = '#FFF3BF';

/** Picks the shade for a `brightness` in [0, 1]. */
export function getShade(ramp: Ramp, brightness: number): string {
  const [, ...shades] = ramp;
  return shades[Math.floor(brightness * shades.length)] ?? (brightness < 0 ? ramp[1] : ramp[4]);
}
