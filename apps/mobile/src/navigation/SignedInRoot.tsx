import type { ReactElement } from 'react';

import { useLiveEvents } from '@/events';
import { useCatalogDownload } from '@/features/guide';
import { useScanSync } from '@/scans';
import { useProfileRefresh } from '@/session';

import { AccountRoot } from './routes/accountRoutes';
import { AdvisorRoot } from './routes/advisorRoutes';
import { CommunityRoot } from './routes/communityRoutes';
import { PlansRoot } from './routes/plansRoutes';

/** The work that continues while signed in, whichever screen is open. */
export function SignedInRoot(): ReactElement {
  useProfileRefresh();
  useScanSync();
  useLiveEvents();
  useCatalogDownload();
  return (
    <>
      <AccountRoot />
      <AdvisorRoot />
      <CommunityRoot />
      <PlansRoot />
    </>
  );
}
