import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STORE_NAMES } from '@/billing';
import {
  Button,
  EmergencyButton,
  ErrorState,
  playHaptic,
  Screen,
  Skeleton,
  Text,
  useToast,
} from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';
import { PROFILE_QUERY_KEY, useProfile } from '@/session';
import { radii } from '@/theme';

import { CheckoutNotice } from './CheckoutNotice';
import { PlanList } from './PlanList';
import { usePlanOffers } from './planQueries';
import { ReachedLimitNotice } from './ReachedLimitNotice';
import { type CheckoutOutcome, type CheckoutRequest, useCheckout } from './useCheckout';

const CARD_SKELETON_HEIGHT = 300;

export function PlansScreen({ navigation, route }: RootScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const showToast = useToast();
  const queryClient = useQueryClient();
  const store = STORE_NAMES[useServices().billing.store];
  const { plan } = useProfile().planState;
  const offers = usePlanOffers();
  const checkout = useCheckout();
  const [planAtCheckout, setPlanAtCheckout] = useState(plan);

  // The stored counters may be of a period that has since rolled over.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
  }, [queryClient]);

  function handleOutcome(outcome: CheckoutOutcome): void {
    if (outcome.status !== 'activated') return;
    playHaptic('success');
    showToast(t('outcome.activated', { plan: t(`common:plans.${outcome.plan}`) }));
    if (navigation.isFocused()) navigation.goBack();
  }

  function startCheckout(request: CheckoutRequest): void {
    setPlanAtCheckout(plan);
    checkout.mutate(request, { onSuccess: handleOutcome });
  }

  const runningRequest = checkout.isPending ? checkout.variables : null;
  // A late confirmation changes the plan, which makes the message out of date.
  const hasMessage = (checkout.isSuccess || checkout.isError) && plan === planAtCheckout;
  const reachedLimit = route.params?.reachedLimit;

  return (
    <Screen
      title={t('title')}
      headerRight={<EmergencyButton />}
      footer={hasMessage && <CheckoutNotice outcome={checkout.data} error={checkout.error} />}
    >
      {reachedLimit && <ReachedLimitNotice limit={reachedLimit} />}
      {offers.isPending && (
        <>
          <Skeleton height={CARD_SKELETON_HEIGHT} radius={radii.card} />
          <Skeleton height={CARD_SKELETON_HEIGHT} radius={radii.card} />
        </>
      )}
      {offers.isLoadingError && (
        <ErrorState error={offers.error} isRetrying={offers.isFetching} onRetry={offers.refetch} />
      )}
      {offers.data && (
        <>
          <PlanList
            offers={offers.data}
            isBusy={checkout.isPending}
            busyProductId={runningRequest?.type === 'purchase' ? runningRequest.productId : null}
            onPurchase={(productId) => startCheckout({ type: 'purchase', productId })}
          />
          <Button
            variant="tinted"
            icon="refresh"
            label={t('restore')}
            isBusy={runningRequest?.type === 'restore'}
            isDisabled={checkout.isPending}
            onPress={() => startCheckout({ type: 'restore' })}
          />
          <Text variant="bodySmall" color="textSecondary">
            {t('renewalTerms', { store })}
          </Text>
          <Button
            variant="text"
            isCompact
            label={t('privacy')}
            onPress={() => navigation.navigate('YourData')}
          />
        </>
      )}
    </Screen>
  );
}
