import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useOpenUrl } from '@/components';
import type { Store } from '@/services';

import { SUBSCRIPTION_PAGE_URLS } from './stores';

/** Opens the store's page on which a subscription is cancelled or its payment method changed. */
export function ManageSubscriptionButton({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation('plans');
  const openUrl = useOpenUrl();
  return (
    <Button
      variant="outlined"
      isCompact
      icon="open-outline"
      label={t('manage')}
      onPress={() => openUrl(SUBSCRIPTION_PAGE_URLS[store])}
    />
  );
}
