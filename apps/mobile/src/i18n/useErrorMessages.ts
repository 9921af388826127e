import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';

import errors from './locales/en/errors.json';

/** Type checking fails when the API has an error code without a message. */
const CODE_MESSAGES = errors.codes satisfies Record<Schemas['Error']['code'], string>;

interface ErrorMessages {
  /** Translates an error by its `code`. The server's own text is never shown. */
  getErrorMessage: (error: unknown) => string;
  getFieldErrorMessage: (code: string) => string;
}

export function getErrorCode(error: unknown): keyof typeof CODE_MESSAGES {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return isKeyOf(CODE_MESSAGES, code) ? code : 'unknown';
}

export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation('errors');
  return {
    getErrorMessage: (error) => t(`codes.${getErrorCode(error)}`),
    getFieldErrorMessage: (code) => t(`fields.${isKeyOf(errors.fields, code) ? code : 'invalid'}`),
  };
}

function isKeyOf<T extends object>(messages: T, key: unknown): key is keyof T {
  return typeof key === 'string' && Object.hasOwn(messages, key);
}
