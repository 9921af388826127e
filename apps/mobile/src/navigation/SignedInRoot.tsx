import type { ReactElement } from 'react';

import { useLiveEvents } from '@/events';
import { useThreadSync } from '@/features/advisor';
import { useCatalogDownload } from '@/features/guide';
import { useScanSync } from '@/scans';
import { useProfileRefresh } from '@/session';

import { AccountRoot } from './routes/accountRoutes';
import { CommunityRoot } from './routes/communityRoutes';
import { PlansRoot } from './routes/plansRoutes';

/** The work that continues while signed in, whichever screen is open. */
export function SignedInRoot(): ReactElement {
  useProfileRefresh();
  useScanSync();
  useThreadSync();
  useLiveEvents();
  useCatalogDownload();
  return (
    <>
      <AccountRoot />
      <CommunityRoot />
      <PlansRoot />
    </>
  );
}
