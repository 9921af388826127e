import type { ReactElement } from 'react';

import { Notice } from '@/components';
import type { Store } from '@/services';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';

/** A failed payment, with the link to the store page that corrects it. */
export function GraceNotice({ term, store }: { term: string; store: Store }): ReactElement {
  return (
    <Notice severity="warning" message={term}>
      <ManageSubscriptionButton store={store} />
    </Notice>
  );
}
