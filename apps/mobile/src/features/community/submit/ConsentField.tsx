import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, CheckboxRow, FieldError } from '@/components';
import { useProfile } from '@/session';

import type { Draft } from './draft';

export function ConsentField(): ReactElement {
  const { t } = useTranslation('community');
  const { displayName } = useProfile();
  const { field, fieldState } = useController<Draft, 'hasConsent'>({ name: 'hasConsent' });
  return (
    <Card isCompact>
      <CheckboxRow
        label={t('consent.label')}
        description={t('consent.description', { author: displayName })}
        isChecked={field.value}
        onChange={field.onChange}
      />
      {fieldState.invalid && <FieldError message={t('consent.required')} />}
    </Card>
  );
}
