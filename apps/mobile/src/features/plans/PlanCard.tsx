import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, BulletList, Card, Illustration, Text } from '@/components';
import { colors, spacing } from '@/theme';

import type { PlanOffer } from './planQueries';

const ILLUSTRATIONS = { trial: 'search', practitioner: 'advisor', institution: 'library' } as const;

interface PlanCardProps {
  offer: PlanOffer;
  isCurrent: boolean;
  price: ReactNode;
  children: ReactNode;
}

export function PlanCard({ offer, isCurrent, price, children }: PlanCardProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { plan, scanLimit, queryLimit, periodDays, isFairUse } = offer;

  const limits = isFairUse
    ? [t('features.unlimited')]
    : [t('features.scans', { limit: scanLimit }), t('features.queries', { limit: queryLimit })];
  const features = [...limits, t(plan === 'trial' ? 'features.guide' : 'features.submissions')];
  const periodNote = isFairUse ? 'notes.fairUse' : 'notes.period';

  return (
    <Card style={isCurrent && styles.current}>
      {isCurrent && <Badge tone="solid" icon="checkmark" label={t('current')} />}
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {t(`common:plans.${plan}`)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`audience.${plan}`)}
          </Text>
        </View>
        <Illustration name={ILLUSTRATIONS[plan]} size={64} />
      </View>
      {price}
      <BulletList icon="checkmark" items={features} />
      <Text variant="caption" color="textSecondary">
        {periodDays ? t(periodNote, { periodDays, scanLimit, queryLimit }) : t('notes.trial')}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  current: { borderColor: colors.brand },
});
