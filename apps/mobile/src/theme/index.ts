export * from './colors';
export * from './metrics';
export * from './tones';
export * from './typography';
