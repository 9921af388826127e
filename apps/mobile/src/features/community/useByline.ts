import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';

import type { Entry } from './entry';

export function useByline(entry: Entry): string {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatters();
  const author = entry.author?.displayName ?? t('formerMember');
  return t('byline', { author, date: formatDate(entry.createdAt) });
}
