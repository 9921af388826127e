import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api';
import { FieldError } from '@/components';
import { useErrorMessages } from '@/i18n';
import { PasskeyError } from '@/services';

export function PasskeyErrorMessage({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('passkeys');
  const { getErrorMessage } = useErrorMessages();
  if (error instanceof PasskeyError) return <FieldError message={t(`errors.${error.failure}`)} />;
  const isListFull = hasErrorCode(error, 'conflict');
  return <FieldError message={isListFull ? t('errors.tooMany') : getErrorMessage(error)} />;
}
