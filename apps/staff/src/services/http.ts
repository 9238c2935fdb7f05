import { accountsApi } from '@rollbook/core/accounts/api';
import type { Tokens } from '@rollbook/core/accounts/schema';
import { pathOf, type Endpoint, type Input, type Output } from '@rollbook/core/shared/endpoint';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { setOnline } from '@/src/state/connection';
import { ApiError } from './api-error';
import { refreshToken } from './refresh-token';
import { API_URL } from './server-url';

export const TIMEOUT_MS = 20_000;

export const http = create({ baseURL: API_URL, timeout: TIMEOUT_MS, validateStatus: null });

export type RequestOptions = Pick<AxiosRequestConfig, 'data' | 'timeout' | 'signal' | 'onUploadProgress' | 'headers'>;

/** The input may be left out when the endpoint takes none. A multipart body goes in `options.data`. */
export type CallArguments<E extends Endpoint, Options> = keyof Input<E> extends never
  ? [input?: undefined, options?: Options]
  : [input: Input<E>, options?: Options];

interface Credentials {
  userId: string;
  accessToken?: string;
  renewal?: Promise<string>;
  onExpired: () => void;
}

let credentials: Credentials | undefined;

/** Calls that began under other credentials fail rather than go out as the new user. */
export const setCredentials = (next: Credentials | undefined) => void (credentials = next);

const unauthorized = () => new ApiError(401, { code: 'unauthorized' });

/** A captive portal or a proxy answers too, but not with our JSON. */
function isOurs(endpoint: Endpoint, { status, data, headers }: AxiosResponse<unknown>) {
  if (status < 300 && !endpoint.response) return status === 204 || 'content-disposition' in headers;
  return typeof data === 'object' && data !== null && (status < 300 || 'code' in data);
}

async function send(endpoint: Endpoint, input: unknown, options: RequestOptions | undefined, token?: string) {
  const { params, query, body } = (input ?? {}) as { params?: unknown; query?: object; body?: unknown };
  const headers = { ...(token ? { authorization: `Bearer ${token}` } : refreshToken.headers), ...options?.headers };
  const config = {
    method: endpoint.method,
    url: pathOf(endpoint, params),
    params: query,
    data: body ?? (endpoint.method === 'GET' ? undefined : {}),
    ...options,
    headers,
  };
  const response = await http.request<unknown>(config).catch((error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (error.code !== 'ERR_CANCELED') setOnline(false);
    throw new ApiError(0, {
      code: error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'offline',
    });
  });
  const ours = isOurs(endpoint, response);
  setOnline(ours || response.status === 413);
  if (!ours)
    throw response.status === 413 ? new ApiError(413, { code: 'tooLarge' }) : new ApiError(0, { code: 'offline' });
  if (response.status >= 300) throw new ApiError(response.status, response.data as ApiError['body']);
  return response.data;
}

/** One refresh at a time. Only the server's own 401 ends the session; a network error never does. */
function renew(holder: Credentials): Promise<string> {
  async function refresh() {
    try {
      const body = { refreshToken: await refreshToken.read(), deviceTime: Date.now() };
      const tokens = (await send(accountsApi.refresh, { body }, undefined)) as Tokens;
      // Another tab may have signed somebody else in, and the cookie is that user's.
      if (tokens.userId !== holder.userId) throw unauthorized();
      return (holder.accessToken = tokens.accessToken);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && holder === credentials) holder.onExpired();
      throw error;
    } finally {
      holder.renewal = undefined;
    }
  }
  return (holder.renewal ??= refresh());
}

/** An access token for the socket. Pass one that the server turned down to get a new one. */
export async function accessToken(rejected?: string): Promise<string> {
  const holder = credentials;
  if (!holder) throw unauthorized();
  const token = holder.accessToken && holder.accessToken !== rejected ? holder.accessToken : await renew(holder);
  if (holder !== credentials) throw unauthorized();
  return token;
}

/** Calls an endpoint as the signed-in user, refreshing once on 401. It throws only `ApiError`. */
export async function request<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E, RequestOptions>
): Promise<Output<E>> {
  if (endpoint.access === 'public') return (await send(endpoint, input, options)) as Output<E>;
  const holder = credentials;
  const token = await accessToken();
  const answer = await send(endpoint, input, options, token).catch(async (error: unknown) => {
    if (!(error instanceof ApiError) || error.status !== 401 || holder !== credentials) throw error;
    return send(endpoint, input, options, await accessToken(token));
  });
  if (holder !== credentials) throw unauthorized();
  return answer as Output<E>;
}
