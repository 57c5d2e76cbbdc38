import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Directory, NewPackage, Package, User } from '@/apis/generated';

import { accountRoutes } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { locationRoutes } from './locationRoutes';
import { packageRoutes } from './packageRoutes';
import { createErrorResponse, type FakeResponse, type Routes } from './routing';
import { emitStaffEvent, type StaffEventDetails, type StaffStatus } from './staffEvents';
import { createAccount, createPackage, createState, type FakeAccount, type FakeServerState } from './state';

/** Under `lostResponse` the server applies the request and the client times out. */
export type NetworkCondition = 'online' | 'offline' | 'timeout' | 'serverError' | 'lostResponse';

/** An in-memory API for tests. It has the real routes and error shapes, but no hashing, limits or fee rules. */
export class FakeServer {
  readonly state: FakeServerState;
  /** A test may replace a route. */
  readonly routes: Routes = { ...authRoutes, ...accountRoutes, ...locationRoutes, ...packageRoutes };
  /** The requests that reached a route, oldest first. */
  readonly requests: { route: string; body: unknown; token: string; status: number }[] = [];
  network: NetworkCondition = 'online';
  private responseBarrier = Promise.resolve();

  constructor(directory: Directory) {
    this.state = createState(directory);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const { network } = this;
    if (network === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (network === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);

    const {
      status,
      data = '',
      headers = {},
    } = network === 'serverError'
      ? createErrorResponse(503, 'service_unavailable', 'Try again.')
      : this.handleRequest(config);
    const response = { status, statusText: '', data: JSON.stringify(data), headers, config };
    await this.responseBarrier;

    if (network === 'lostResponse') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };

  createAccount(fields?: Partial<User>, password?: string): FakeAccount {
    return createAccount(this.state, fields, password);
  }

  /** Defaults to a new UPS tracking number at the directory's first location. */
  createPackage(account: FakeAccount, fields: Partial<NewPackage> = {}): Package {
    const trackingNumber = `1Z999AA1${String(account.packages.length).padStart(10, '0')}`;
    const locationId = this.state.directory.locations[0]?.id ?? '';
    return createPackage(account, { trackingNumber, carrier: 'UPS', locationId, ...fields });
  }

  emitStaffEvent(savedPackage: Package, status: StaffStatus, details?: StaffEventDetails): Package {
    return emitStaffEvent(this.state, savedPackage, status, details);
  }

  /** Requests that start during `startRequests` are applied at once, but answered only when the result is called. */
  async delayResponses(startRequests: () => unknown): Promise<() => void> {
    let releaseResponses = (): void => undefined;
    this.responseBarrier = new Promise((resolve) => {
      releaseResponses = resolve;
    });
    await startRequests();
    this.responseBarrier = Promise.resolve();
    return releaseResponses;
  }

  countRequests(route: string): number {
    return this.requests.filter((request) => request.route === route).length;
  }

  private handleRequest({ method = 'get', url = '', data, headers }: InternalAxiosRequestConfig): FakeResponse {
    const id = /^\/packages\/(.+)$/.exec(url)?.[1];
    const route = `${method.toUpperCase()} ${id ? '/packages/:id' : url}`;
    const handler = this.routes[route];
    if (!handler) throw new Error(`FakeServer has no route ${route}`);

    const body = JSON.parse(data ?? 'null') as never;
    const token = String(headers.Authorization ?? '').replace('Bearer ', '');
    const response = handler({ state: this.state, body, token, id, ifNoneMatch: headers['If-None-Match'] });
    this.requests.push({ route, body, token, status: response.status });
    return response;
  }
}
