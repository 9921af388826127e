// Puts a request in its loading, error or empty state, or changes its response.
import type { Phone } from '../../support/Phone';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/**
 * Holds each request that matches `method` and `pathSuffix`. The returned function answers them
 * with status 503, and later ones too until `restoreRequests`.
 */
export async function holdRequests(
  { page }: Phone,
  method: 'GET' | 'POST',
  pathSuffix: string,
): Promise<() => void> {
  let failHeldRequests = (): void => {};
  const failure = new Promise<void>((resolve) => (failHeldRequests = resolve));
  await page.route(
    (url) => url.pathname.endsWith(pathSuffix),
    async (route) => {
      if (route.request().method() !== method) return route.fallback();
      await failure;
      return route.fulfill({ status: 503, headers: CORS_HEADERS });
    },
  );
  return failHeldRequests;
}

export async function failRequests(
  phone: Phone,
  method: 'GET' | 'POST',
  pathSuffix: string,
): Promise<void> {
  const failHeldRequests = await holdRequests(phone, method, pathSuffix);
  failHeldRequests();
}

/** Answers each request that matches `pathSuffix` with `json`, without the server. */
export async function serveJson({ page }: Phone, pathSuffix: string, json: object): Promise<void> {
  await page.route(
    (url) => url.pathname.endsWith(pathSuffix),
    (route) => route.fulfill({ json, headers: CORS_HEADERS }),
  );
}

/** Serves `results` as a list's only page, whatever other tours have added to the database. */
export function serveList(phone: Phone, pathSuffix: string, results: object[]): Promise<void> {
  return serveJson(phone, pathSuffix, { results, nextCursor: null });
}

/** Returns the body of the next GET response that matches `pathSuffix`. */
export async function waitForJson<Body>({ page }: Phone, pathSuffix: string): Promise<Body> {
  const response = await page.waitForResponse(
    (candidate) =>
      candidate.request().method() === 'GET' &&
      new URL(candidate.url()).pathname.endsWith(pathSuffix),
  );
  return response.json();
}

export async function restoreRequests({ page }: Phone): Promise<void> {
  await page.unrouteAll({ behavior: 'wait' });
}
