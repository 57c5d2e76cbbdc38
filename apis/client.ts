import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { type ApiResult, classifyFailure } from './failure';

type ApiClientOptions = {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken: () => string | null;
  onUnauthorized: () => void;
};

const REQUEST_TIMEOUT_MS = 10_000;
const SESSION_ENDED: ApiResult<never> = { ok: false, failure: { kind: 'sessionEnded' } };

let clientOptions: ApiClientOptions;

/** Must be called before the first request. */
export function configureApiClient(options: ApiClientOptions): void {
  clientOptions = options;
}

/** Resolves to the whole response, for a caller that reads its status or headers. */
export async function sendRawRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<AxiosResponse<Data>>> {
  const { baseUrl, adapter } = clientOptions;
  try {
    const response = await axios.request({ baseURL: baseUrl, adapter, timeout: REQUEST_TIMEOUT_MS, ...config });
    // axios leaves a body that is not JSON, such as a proxy's maintenance page, as a string.
    const isUnparsed = typeof response.data === 'string' && response.data !== '';
    return isUnparsed ? { ok: false, failure: { kind: 'serverError' } } : { ok: true, data: response };
  } catch (error) {
    return { ok: false, failure: classifyFailure(error) };
  }
}

export async function sendRequest<Data>(config: AxiosRequestConfig, token?: string): Promise<ApiResult<Data>> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const result = await sendRawRequest<Data>({ ...config, headers });
  return result.ok ? { ok: true, data: result.data.data } : result;
}

/** Sends the current session's token. A response that arrives after that session has ended is discarded. */
export async function sendSessionRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
  const token = clientOptions.getToken();
  if (token === null) return SESSION_ENDED;

  const result = await sendRequest<Data>(config, token);
  if (token !== clientOptions.getToken()) return SESSION_ENDED;

  if (!result.ok && result.failure.kind === 'rejected' && result.failure.error.code === 'unauthorized') {
    clientOptions.onUnauthorized();
    return SESSION_ENDED;
  }
  return result;
}
