import { type AxiosResponse, isAxiosError, isCancel } from 'axios';

import type { Schemas } from './types';

type ApiErrorCode = Schemas['Error']['code'] | 'network_unavailable' | 'timeout' | 'cancelled';

interface ErrorDetails {
  status?: number;
  fieldErrors?: Record<string, string[]>;
  planState?: Schemas['PlanState'];
  retryAfterSeconds?: number;
  isAccountDeleted?: boolean;
}

/** The only error that the API client rejects with. It holds no request, and so no token. */
export class ApiError extends Error {
  readonly status?: number;
  readonly fieldErrors: Record<string, string[]>;
  readonly planState?: Schemas['PlanState'];
  readonly retryAfterSeconds?: number;
  readonly isAccountDeleted: boolean;

  constructor(
    readonly code: ApiErrorCode,
    details: ErrorDetails = {},
  ) {
    super(`The request failed with code ${code} (HTTP status ${details.status ?? 'none'}).`);
    this.name = 'ApiError';
    this.status = details.status;
    this.fieldErrors = details.fieldErrors ?? {};
    this.planState = details.planState;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.isAccountDeleted = details.isAccountDeleted ?? false;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): error is ApiError {
  return hasErrorCode(error, 'network_unavailable', 'timeout');
}

/** A `catch` handler for a request whose resource may already be deleted, as after a lost response. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

function parseErrorBody(data: unknown): (ErrorDetails & { code: ApiErrorCode }) | null {
  try {
    const body = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return typeof body.code === 'string' ? body : null;
  } catch {
    return null;
  }
}

function convertErrorResponse({ status, data }: AxiosResponse): ApiError {
  const body = parseErrorBody(data);
  if (body) return new ApiError(body.code, { ...body, status });
  // Without our error body the response came from a proxy or a captive portal. In particular,
  // such a 401 says nothing about the session.
  if (status === 413) return new ApiError('payload_too_large', { status });
  if (status >= 500 && status !== 511) return new ApiError('service_unavailable', { status });
  return new ApiError('network_unavailable', { status });
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError(error)) throw error;
  if (error.response) return convertErrorResponse(error.response);
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_unavailable');
}
