import { z } from 'zod/v3';

import { hasErrorCode, isConnectionError } from '@/api';
import { StorageError } from '@/storage';

export const MAX_QUEUED_SCANS = 5;

export const queuedScanSchema = z.object({
  /** Also the request's idempotency key, so a repeated upload is counted once. */
  id: z.string(),
  createdAt: z.number(),
  failure: z
    .enum(['connection', 'timeout', 'service', 'storage', 'quota', 'rejected', 'missingPhoto'])
    .nullable(),
});

export type QueuedScan = z.infer<typeof queuedScanSchema>;

export type ScanFailure = NonNullable<QueuedScan['failure']>;

export type QueuedScanStatus = 'sending' | 'waiting' | ScanFailure;

export class QueueFullError extends Error {
  constructor() {
    super(`The scan queue already holds MAX_QUEUED_SCANS (${MAX_QUEUED_SCANS}) items.`);
    this.name = 'QueueFullError';
  }
}

export function classifyFailure(error: unknown): ScanFailure {
  if (error instanceof StorageError) return 'storage';
  if (isConnectionError(error)) return error.code === 'timeout' ? 'timeout' : 'connection';
  if (hasErrorCode(error, 'quota_exceeded')) return 'quota';
  const isRejected = hasErrorCode(
    error,
    'invalid_image',
    'image_too_large',
    'payload_too_large',
    'unsupported_media_type',
    'validation_failed',
  );
  return isRejected ? 'rejected' : 'service';
}

/** Sending the same photo again cannot succeed; the user can only delete it. */
export function isFailurePermanent(failure: QueuedScanStatus | null): boolean {
  return failure === 'rejected' || failure === 'missingPhoto';
}

/**
 * An item is sent once even with no scans left: if its first response was lost, the server has
 * already counted it and returns the stored result.
 */
export function isSendable({ failure }: QueuedScan, hasScansLeft: boolean): boolean {
  return failure === 'quota' ? hasScansLeft : !isFailurePermanent(failure);
}
