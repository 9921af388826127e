import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useFormatters } from '@/i18n';
import { useProfile } from '@/session';

export type ReachedLimit = 'scans' | 'queries' | 'submissions';

/** Says why Plans opened, for as long as the limit applies. */
export function ReachedLimitNotice({ limit }: { limit: ReachedLimit }): ReactElement | null {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const { planState } = useProfile();

  if (limit === 'submissions') {
    if (planState.plan !== 'trial') return null;
    return <Notice severity="info" title={t('limit.submissions')} message={t('limit.reading')} />;
  }
  if (planState[limit].remaining > 0) return null;
  const { periodResetsAt } = planState;
  return (
    <Notice
      severity="info"
      title={t(`limit.${limit}`, { limit: planState[limit].limit })}
      message={
        periodResetsAt ? t('limit.resets', { date: formatDate(periodResetsAt) }) : t('limit.trial')
      }
    />
  );
}
