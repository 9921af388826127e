import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ROUTES } from './routes';
import {
  HttpError,
  matchRoute,
  type RouteName,
  type ServerRequest,
  type ServerResponse,
} from './routing';
import { type ServerAccount, ServerState } from './ServerState';

export type ReceivedRequest = Omit<ServerRequest, 'state' | 'account'> & {
  name: RouteName;
  url: URL;
};

/** Stands between the client and the routes. `respond` runs the route. */
export type Middleware = (
  request: ReceivedRequest,
  respond: () => ServerResponse,
) => Promise<ServerResponse>;

/** The API as an axios adapter, for the Jest tests and for `npm run dev:mobile`. */
export class InMemoryServer {
  readonly state = new ServerState();

  constructor(private readonly middleware: Middleware = async (_, respond) => respond()) {}

  readonly adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    const aborted = new Promise<never>((_, reject) =>
      config.signal?.addEventListener?.('abort', () => reject(new AxiosError('Aborted'))),
    );
    const responded = this.middleware(request, () => this.runRoute(request));
    const response = convertResponse(await Promise.race([responded, aborted]), config);
    if (config.validateStatus?.(response.status)) return response;
    throw new AxiosError(`HTTP ${response.status}`, undefined, config, undefined, response);
  };

  private runRoute(request: ReceivedRequest): ServerResponse {
    const { state } = this;
    const account = state.accountsByToken.get(request.token ?? '');
    function requireAccount(): ServerAccount {
      if (account) return account;
      const isAccountDeleted = state.deletedAccountTokens.has(request.token ?? '');
      throw new HttpError(401, 'not_authenticated', { isAccountDeleted });
    }
    try {
      if (request.token) requireAccount();
      const routeRequest = Object.defineProperty({ ...request, state }, 'account', {
        get: requireAccount,
      });
      return ROUTES[request.name]!(routeRequest as unknown as ServerRequest<never>);
    } catch (error) {
      if (error instanceof HttpError) return error.response;
      throw error;
    }
  }
}

function parseRequest(config: InternalAxiosRequestConfig): ReceivedRequest {
  const url = new URL(axios.getUri(config));
  const requestLine = `${config.method?.toUpperCase()} ${url.pathname}`;
  const route = matchRoute(Object.keys(ROUTES) as RouteName[], requestLine);
  if (!route) throw new Error(`The in-memory server has no route for ${requestLine}.`);
  const headers = Object.fromEntries(
    [...config.headers].map(([name, value]) => [name.toLowerCase(), String(value)]),
  );
  return {
    ...route,
    url,
    headers,
    query: Object.fromEntries(url.searchParams),
    token: headers.authorization?.replace('Bearer ', '') ?? null,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Serializes like a real server, so that the app shares no object with the state. */
function convertResponse(
  { status, body, headers = {} }: ServerResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const isJson = headers['content-type'] === 'application/json';
  return { status, statusText: '', headers, config, data: isJson ? JSON.stringify(body) : body };
}
