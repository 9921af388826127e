import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import { useProfile } from '@/session';

const DAY_MS = 86_400_000;

/** Says when the current plan renews or ends. Null for a plan without a date, such as Trial. */
export function usePlanTerm(): string | null {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const { planState, subscription } = useProfile();
  const { planExpiresAt } = planState;
  if (!planExpiresAt) return null;

  // With an operator's grant as well, the plan's date is the grant's and says nothing of renewal.
  const isStorePlan =
    subscription &&
    Math.abs(Date.parse(planExpiresAt) - Date.parse(subscription.expiresAt)) < DAY_MS;
  if (!isStorePlan) return t('term.ends', { date: formatDate(planExpiresAt) });
  const date = formatDate(subscription.expiresAt);
  if (subscription.status === 'grace') return t('term.grace', { date });
  return t(subscription.willRenew ? 'term.renews' : 'term.ends', { date });
}
