export * from './formatters';
export * from './instance';
export * from './languages';
export * from './text';
export * from './useErrorMessages';
