import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GraceNotice, usePlanTerm } from '@/billing';
import { Button, Card, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useProfile } from '@/session';
import { spacing } from '@/theme';

import { UsageMeter } from './UsageMeter';

export function PlanSummaryCard(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { planState, subscription } = useProfile();
  const term = usePlanTerm();

  const { plan, scans, queries, periodResetsAt } = planState;
  const isFairUse = plan === 'institution';
  const hasReachedLimit = scans.remaining === 0 || queries.remaining === 0;
  const isInGrace = subscription?.status === 'grace';

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="labelSmall" color="brand">
          {t('plan.title')}
        </Text>
        <Text role="heading" variant="title">
          {t(`common:plans.${plan}`)}
        </Text>
        {term && !isInGrace && (
          <Text variant="bodySmall" color="textSecondary">
            {term}
          </Text>
        )}
      </View>
      {term && isInGrace && <GraceNotice term={term} store={subscription.store} />}
      <UsageMeter label={t('plan.scans')} quota={scans} isFairUse={isFairUse} />
      <UsageMeter label={t('plan.queries')} quota={queries} isFairUse={isFairUse} />
      {periodResetsAt && (!isFairUse || hasReachedLimit) && (
        <Text variant="caption" color="textSecondary">
          {t('plan.resets', { date: formatDate(periodResetsAt) })}
        </Text>
      )}
      <Button
        variant={hasReachedLimit && !isFairUse ? 'filled' : 'tinted'}
        label={t('plan.open')}
        onPress={() => navigation.navigate('Plans')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
});
