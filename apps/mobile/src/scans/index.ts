export {
  SCAN_RESTORE_QUERY_KEY,
  useDeleteScan,
  useScan,
  useScanRestore,
  useScanSummaries,
} from './libraryHooks';
export {
  isFailurePermanent,
  MAX_QUEUED_SCANS,
  type QueuedScanStatus,
  QueueFullError,
} from './queuedScan';
export { QueuedPhoto } from './QueuedPhoto';
export {
  type QueuedScanView,
  useCompletedScanId,
  useQueueActions,
  useScanCompletionListener,
  useQueuedScans,
} from './queueHooks';
export { ScansProvider } from './ScansProvider';
export { getScanPhotoPath, type ScanSummary, searchSummaries } from './scanSummary';
export { useImageEviction } from './useImageEviction';
export { useScanSync } from './useScanSync';
