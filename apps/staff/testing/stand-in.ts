import type { Endpoint, Output, Parsed } from '@rollbook/core/shared/endpoint';
import { Fault, faults } from '@rollbook/core/shared/faults';
import { parseInput } from '@rollbook/core/shared/fields';
import { accountsApi } from '@rollbook/core/accounts/api';
import { health } from '@rollbook/core/shared/health';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { emit } from '@/src/services/events';
import { http } from '@/src/services/http';
import { serveAttendance } from './attendance';
import { seedTables, type Seed } from './tables';

type Handler<E extends Endpoint> = (input: Parsed<E>) => Output<E> | Promise<Output<E>>;

const REFUSALS = { 401: faults.unauthorized, 413: faults.tooLarge, 429: faults.tooManyRequests };

/** The values of an endpoint's `:name` parameters, if it is the one that `url` names. */
function paramsOf(endpoint: Endpoint, url: string) {
  const pattern = new RegExp(`^${endpoint.path.replace(/:\w+/g, '([^/]+)')}$`);
  const values = pattern.exec(url)?.slice(1).map(decodeURIComponent);
  return (
    values && Object.fromEntries(endpoint.path.match(/:\w+/g)?.map((name, at) => [name.slice(1), values[at]]) ?? [])
  );
}

/**
 * An in-memory API behind the app's own axios instance. It checks input with the endpoints' schemas and applies the
 * shared rules, so it shows how screens handle answers. That the server gives those answers is for the server's tests.
 */
export function startStandIn(seed?: Seed) {
  const tables = seedTables(seed);
  const routes: { endpoint: Endpoint; handler: Handler<any> }[] = [];
  let generation = 0;

  const switches = {
    /** At or past a call's time-out, the call times out. */
    delayMs: 0,
    offline: false,
    /** Every call is answered with this status. A 401 refuses the refresh too. */
    refuse: undefined as keyof typeof REFUSALS | undefined,
  };

  /** What reached the stand-in, in order. */
  const calls: { method: string; url: string; body: any }[] = [];

  const tokens = () => ({ userId: tables.user.id, accessToken: `access-${generation}`, refreshToken: 'refresh' });

  function answer(config: InternalAxiosRequestConfig) {
    const [method, url] = [config.method.toUpperCase(), config.url];
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    calls.push({ method, url, body });
    if (switches.refuse) throw REFUSALS[switches.refuse]();
    const route = routes.find(({ endpoint }) => endpoint.method === method && paramsOf(endpoint, url));
    if (!route) throw faults.notFound();
    const { endpoint, handler } = route;
    if (endpoint.access !== 'public' && config.headers.authorization !== `Bearer ${tokens().accessToken}`) {
      throw faults.unauthorized();
    }
    if (endpoint.access === 'manager' && tables.role !== 'manager') throw faults.forbidden();
    const sent = { params: paramsOf(endpoint, url), query: config.params ?? {}, body };
    const parts = Object.entries(sent).map(([part, value]) => [
      part,
      endpoint[part] ? parseInput(endpoint[part], value) : value,
    ]);
    return handler(Object.fromEntries(parts));
  }

  http.defaults.adapter = async (config) => {
    const { delayMs } = switches;
    const timeout = config.timeout || Infinity;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeout)));
    if (delayMs >= timeout) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    if (switches.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const reply = (status, data) => ({ status, statusText: '', headers: {}, config, data: JSON.stringify(data) });
    try {
      const data = await answer(config);
      return reply(data === undefined ? 204 : 200, data);
    } catch (error) {
      if (error instanceof Fault) return reply(error.status, error.body());
      throw error;
    }
  };

  const api = {
    tables,
    switches,
    tokens,
    /** Answers an endpoint, in place of any earlier handler. Throw a `Fault` to refuse. */
    on: <E extends Endpoint>(endpoint: E, handler: Handler<E>) => void routes.unshift({ endpoint, handler }),
    /** Delivers a realtime event as the socket would, unless the device is offline. */
    emit: (event: Parameters<typeof emit>[0]) => void (switches.offline || emit(event)),
    /** Makes the access token stale. The refresh token stays good. */
    expireToken: () => void generation++,
    callsTo: (endpoint: Endpoint) =>
      calls.filter((call) => call.method === endpoint.method && paramsOf(endpoint, call.url)),
  };

  api.on(health, () => ({ status: 'ok' as const }));
  api.on(accountsApi.refresh, tokens);
  api.on(accountsApi.signOut, () => undefined);
  api.on(accountsApi.profile, () => {
    const { user, memberId, role, institution, locations, classes } = tables;
    return {
      user,
      workspace: { memberId, role, institution, locations, classes },
      serverTime: tables.now().toISOString(),
    };
  });
  return { ...api, ...serveAttendance(api) };
}

export type StandIn = ReturnType<typeof startStandIn>;
