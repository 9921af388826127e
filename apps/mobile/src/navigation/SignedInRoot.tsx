import type { ReactElement } from 'react';

import { useCatalog } from '@/catalog';
import { useLiveEvents } from '@/events';
import { useThreadSync } from '@/features/advisor';
import { PasskeyOffer } from '@/features/passkeys';
import { usePurchaseSync } from '@/features/plans';
import { useImageEviction, useScanSync } from '@/scans';
import { useProfileRefresh } from '@/session';

/** The work that continues while signed in, whichever screen is open. */
export function SignedInRoot(): ReactElement {
  useProfileRefresh();
  useScanSync();
  useThreadSync();
  useLiveEvents();
  usePurchaseSync();
  // Downloads the guide before it is opened, so that it works offline.
  useCatalog();
  useImageEviction();
  return <PasskeyOffer />;
}
