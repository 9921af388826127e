// Puts a request in its loading, error or empty state.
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

/** Answers a list request with no results, whatever other tours have added to the database. */
export async function serveEmptyList({ page }: Phone, pathSuffix: string): Promise<void> {
  await page.route(
    (url) => url.pathname.endsWith(pathSuffix),
    (route) => route.fulfill({ json: { results: [], nextCursor: null }, headers: CORS_HEADERS }),
  );
}

export async function restoreRequests({ page }: Phone): Promise<void> {
  await page.unrouteAll({ behavior: 'wait' });
}
