import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GraceNotice, ManageSubscriptionButton, STORE_NAMES, usePlanTerm } from '@/billing';
import { Button, Notice, Skeleton, Text } from '@/components';
import { useServices } from '@/services';
import { useProfile } from '@/session';

import { PlanCard } from './PlanCard';
import { type PlanOffer, useStoreProducts } from './planQueries';

interface PlanListProps {
  /** From the smallest plan to the largest. */
  offers: PlanOffer[];
  isBusy: boolean;
  busyProductId: string | null;
  onPurchase: (productId: string) => void;
}

export function PlanList({
  offers,
  isBusy,
  busyProductId,
  onPurchase,
}: PlanListProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const { billing } = useServices();
  const { planState, subscription } = useProfile();
  const products = useStoreProducts(offers);
  const term = usePlanTerm();

  const currentIndex = offers.findIndex(({ plan }) => plan === planState.plan);
  const isGranted = offers[currentIndex]?.productId !== subscription?.productId;
  // A purchase in this phone's store would not replace the other store's, and both would bill.
  const isBilledElsewhere = subscription && subscription.store !== billing.store;
  const isStoreUnavailable = products.isError || products.data?.length === 0;

  function renderOffer(offer: PlanOffer, index: number): ReactElement {
    const isCurrent = index === currentIndex;
    const product = products.data?.find(({ productId }) => productId === offer.productId);
    const isSubscribed = subscription?.productId === offer.productId;
    const isCoveredByGrant = isGranted && index < currentIndex;
    const canBuy = !isCurrent && !isSubscribed && !isCoveredByGrant && !isBilledElsewhere;
    const isPriceLoading = offer.productId !== null && products.isPending;
    const price = product ? t('price', { price: product.localizedPrice }) : null;

    return (
      <PlanCard
        key={offer.plan}
        offer={offer}
        isCurrent={isCurrent}
        price={isPriceLoading ? <Skeleton width={140} height={24} /> : <PlanPrice text={price} />}
      >
        {isCurrent && isSubscribed && term && subscription.status === 'grace' ? (
          <GraceNotice term={term} store={subscription.store} />
        ) : (
          <>
            {isCurrent && term && <Text variant="labelSmall">{term}</Text>}
            {isSubscribed && <ManageSubscriptionButton store={subscription.store} />}
          </>
        )}
        {canBuy && product && (
          <Button
            variant={index === currentIndex + 1 ? 'filled' : 'outlined'}
            label={t('choose', { plan: t(`common:plans.${offer.plan}`) })}
            isBusy={busyProductId === product.productId}
            isDisabled={isBusy}
            onPress={() => onPurchase(product.productId)}
          />
        )}
      </PlanCard>
    );
  }

  // The current paid plan and the larger ones come first. Trial cannot be bought, so it is last.
  const cards = offers.map(renderOffer);
  const firstIndex = Math.max(currentIndex, 1);

  return (
    <>
      {isBilledElsewhere && (
        <Notice
          severity="info"
          message={t('billedElsewhere', { store: STORE_NAMES[subscription.store] })}
        />
      )}
      {isStoreUnavailable && (
        <Notice
          severity="warning"
          message={t('storeUnavailable', { store: STORE_NAMES[billing.store] })}
          action={{
            label: t('common:actions.retry'),
            isBusy: products.isFetching,
            onPress: () => void products.refetch(),
          }}
        />
      )}
      {cards.slice(firstIndex)}
      {cards.slice(0, firstIndex).reverse()}
    </>
  );
}

function PlanPrice({ text }: { text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="heading" color="brand">
      {text}
    </Text>
  );
}
