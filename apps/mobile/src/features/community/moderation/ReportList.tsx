import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Notice, Text } from '@/components';

export function ReportList({ reports }: { reports: Schemas['Report'][] }): ReactElement | null {
  const { t } = useTranslation(['moderation', 'community']);
  if (reports.length === 0) return null;
  return (
    <Notice severity="warning" icon="flag" title={t('reports', { count: reports.length })}>
      {reports.map(({ reason, details }, index) => (
        <View key={index}>
          <Text variant="labelSmall">{t(`community:report.reasons.${reason}`)}</Text>
          {details ? <Text variant="bodySmall">{details}</Text> : null}
        </View>
      ))}
    </Notice>
  );
}
