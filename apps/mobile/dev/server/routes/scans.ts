import type { Schemas } from '@/api';

import { createScan, type ScanKind } from '../fixtures/scans';
import { createPage, createResponse, NO_CONTENT, requireFound, type Routes } from '../routing';
import { consumeQuota, requireQuota, type ServerAccount, type ServerState } from '../ServerState';

const ROTATING_KINDS: ScanKind[] = ['identified', 'uncertain', 'no_plant', 'poisonous'];

function runScan(state: ServerState, account: ServerAccount): Schemas['Scan'] {
  requireQuota(account, 'scans');
  const rotatingKind = ROTATING_KINDS[account.scansByIdempotencyKey.size % ROTATING_KINDS.length];
  const scan = createScan(state.nextScanKinds.shift() ?? rotatingKind);
  if (scan.status !== 'no_plant') {
    consumeQuota(account, 'scans');
    account.scans.unshift(scan);
  }
  return scan;
}

export const scanRoutes: Routes = {
  'POST /scans': ({ state, account, headers }) => {
    const key = requireFound(headers['idempotency-key']);
    const scan = account.scansByIdempotencyKey.get(key) ?? runScan(state, account);
    account.scansByIdempotencyKey.set(key, scan);
    return createResponse<Schemas['ScanResponse']>({ scan, planState: account.profile.planState });
  },

  'GET /scans': ({ account, query }) => createPage(account.scans, query.cursor),

  'GET /scans/deletions': ({ account, query }) => createPage(account.scanDeletions, query.cursor),

  'GET /scans/{id}': ({ account, pathParams }) =>
    createResponse(requireFound(account.scans.find((scan) => scan.id === pathParams.id))),

  'DELETE /scans/{id}': ({ account, pathParams }) => {
    const deletedScan = requireFound(account.scans.find((scan) => scan.id === pathParams.id));
    account.scans = account.scans.filter((scan) => scan !== deletedScan);
    account.scanDeletions.unshift({ scanId: deletedScan.id });
    return NO_CONTENT;
  },
};
