import type { ReactElement } from 'react';

import { useLiveEvents } from '@/events';
import { useThreadSync } from '@/features/advisor';
import { useCatalogDownload } from '@/features/guide';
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
  useCatalogDownload();
  useImageEviction();
  return <PasskeyOffer />;
}
