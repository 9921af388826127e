import { AxiosError } from 'axios';

import type { Schemas } from '@/api';

import type { Middleware, ReceivedRequest } from '../../dev/server/InMemoryServer';
import { HttpError, type RouteName, type ServerResponse } from '../../dev/server/routing';

function createPortalPage(status: number): ServerResponse {
  return { status, body: '<html>Buy data</html>', headers: { 'content-type': 'text/html' } };
}

const FAULTS = {
  unreachable: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  timeout: () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT)),
  captivePortal: async () => createPortalPage(200),
  captivePortalRedirect: async () => createPortalPage(302),
  captivePortalLogin: async () => createPortalPage(401),
  /** The server handles the request, and its response never arrives. */
  async lostResponse(_, respond) {
    respond();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  },
} satisfies Record<string, Middleware>;

export type NetworkFault = keyof typeof FAULTS;

/** The link between a test's app and the in-memory server. */
export class TestNetwork {
  /** Every request that the app attempted, in order. */
  readonly requests: ReceivedRequest[] = [];
  /** Applies to every request while set. */
  fault: NetworkFault | null = null;

  private readonly interceptions: { name: RouteName; middleware: Middleware }[] = [];

  readonly middleware: Middleware = async (request, respond) => {
    this.requests.push(request);
    if (this.fault) return FAULTS[this.fault](request, respond);
    const index = this.interceptions.findIndex(({ name }) => name === request.name);
    const [interception] = index < 0 ? [] : this.interceptions.splice(index, 1);
    return interception ? interception.middleware(request, respond) : respond();
  };

  listRequests(name: RouteName): ReceivedRequest[] {
    return this.requests.filter((request) => request.name === name);
  }

  interceptNext(name: RouteName, middleware: Middleware): void {
    this.interceptions.push({ name, middleware });
  }

  failNext(name: RouteName, fault: NetworkFault): void {
    this.interceptNext(name, FAULTS[fault]);
  }

  refuseNext(name: RouteName, status: number, code: Schemas['Error']['code']): void {
    this.interceptNext(name, async () => new HttpError(status, code).response);
  }

  /** The server handles the request at once; its response waits for the returned function. */
  holdNextResponse(name: RouteName): () => void {
    let releaseResponse = () => {};
    const released = new Promise<void>((resolve) => (releaseResponse = resolve));
    this.interceptNext(name, async (_, respond) => {
      const response = respond();
      await released;
      return response;
    });
    return releaseResponse;
  }
}
