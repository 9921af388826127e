import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Meter } from '@/components';

interface UsageMeterProps {
  label: string;
  quota: Schemas['Quota'];
  /** A fair-use cap is shown only once it is reached. */
  isFairUse: boolean;
}

/** Shows what is left of `quota`, like the counters on Scan and Advisor. */
export function UsageMeter({ label, quota, isFairUse }: UsageMeterProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { remaining, limit } = quota;
  if (isFairUse && remaining > 0) {
    return <Meter label={label} valueText={t('common:quota.unlimited')} fraction={1} />;
  }
  return (
    <Meter
      label={label}
      valueText={t('plan.remaining', { remaining, limit })}
      fraction={remaining / limit}
      color={remaining === 0 ? 'warning' : 'brand'}
    />
  );
}
