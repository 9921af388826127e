import type { Schemas } from '@/api';
import type { paths } from '@/api/schema';

import type { ServerAccount, ServerState } from './ServerState';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A method and a path of openapi.yaml, such as "GET /scans/{id}". */
export type RouteName = `${Method} ${keyof paths}`;

export interface ServerRequest<Body = unknown> {
  state: ServerState;
  pathParams: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  /** Names are in lower case. */
  headers: Record<string, string>;
  token: string | null;
  /** Reading it answers 401 when the request has no token. */
  readonly account: ServerAccount;
}

export interface ServerResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A handler declares its body's type by annotating its parameter as `ServerRequest<Body>`. */
export type Routes = Partial<Record<RouteName, (request: ServerRequest<never>) => ServerResponse>>;

export const NO_CONTENT: ServerResponse = { status: 204 };

export function createResponse<Body>(body: Body, status = 200): ServerResponse {
  return { status, body, headers: { 'content-type': 'application/json' } };
}

type ErrorBody = Schemas['Error'];

/** Thrown by a handler to answer with the API's error body. */
export class HttpError extends Error {
  readonly response: ServerResponse;

  constructor(status: number, code: ErrorBody['code'], details: Partial<ErrorBody> = {}) {
    super(`HTTP ${status} with code ${code}.`);
    this.response = createResponse<ErrorBody>({ code, detail: this.message, ...details }, status);
  }
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new HttpError(404, 'not_found');
  return value;
}

export function createPage<Item>(items: Item[], cursor?: string, pageSize = 20): ServerResponse {
  const start = Number(cursor ?? 0);
  const end = start + pageSize;
  const nextCursor = end < items.length ? String(end) : null;
  return createResponse({ results: items.slice(start, end), nextCursor });
}

/** Prefers a literal path, so that "/community/mine" does not match "/community/{id}". */
export function matchRoute(
  routeNames: RouteName[],
  requestLine: string,
): { name: RouteName; pathParams: Record<string, string> } | null {
  const literalName = routeNames.find((name) => name === requestLine);
  if (literalName) return { name: literalName, pathParams: {} };
  for (const name of routeNames) {
    const pattern = new RegExp(`^${name.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(requestLine);
    if (match) return { name, pathParams: { ...match.groups } };
  }
  return null;
}
