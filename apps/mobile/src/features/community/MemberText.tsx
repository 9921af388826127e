import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';

/** Shows a member's text verbatim, never as Markdown, or says that it is empty. */
export function MemberText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('community');
  return text ? <Text>{text}</Text> : <Text color="textSecondary">{t('entry.notGiven')}</Text>;
}
