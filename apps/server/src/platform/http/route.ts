import type { Endpoint, Output, Parsed } from '@rollbook/core/shared/endpoint';
import { Fault, faults } from '@rollbook/core/shared/faults';
import { parseInput } from '@rollbook/core/shared/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../app';
import type { Scope, WriteScope } from '../database/scope';
import { findAccount, type Account, type ParentCaller, type Staff } from './callers';
import { admitParent } from './parent-gate';

interface Callers {
  public: null;
  account: Account;
  staff: Staff;
  manager: Staff;
  parent: ParentCaller;
}

type Caller = Callers[keyof Callers];
type Scoped = { access: 'staff' | 'manager' | 'parent' };

interface Call {
  app: App;
  now: Date;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Context<E extends Endpoint, Db> = Call &
  Parsed<E> & { caller: Callers[E['access']] } & (E extends Scoped ? { db: Db } : unknown);

type Handler<E extends Endpoint, Db> = (context: Context<E, Db>) => Promise<Output<E>>;

export interface Route {
  endpoint: Endpoint;
  /** Fields of the request that every refusal repeats, so that the client can tell which request it answers. */
  echo?: (request: FastifyRequest) => Record<string, unknown>;
  /** The most bytes of a JSON body, in place of the usual megabyte. */
  bodyLimit?: number;
  handle: (call: Call) => Promise<unknown>;
}

async function identify({ access }: Endpoint, { app, now, request }: Call): Promise<Caller> {
  if (access === 'public') return null;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw faults.unauthorized();
  if (access === 'parent') {
    const parent = await admitParent(app, request, token);
    if (!parent) throw faults.unauthorized();
    return parent;
  }
  const account = await findAccount(app.database, token, now);
  if (!account) throw faults.unauthorized();
  if (access === 'account') return account;
  if (!account.staff || (access === 'manager' && account.staff.role !== 'manager')) throw faults.forbidden();
  return account.staff;
}

function define(endpoint: Endpoint, handler: (context: never) => Promise<unknown>, inTransaction: boolean): Route {
  return {
    endpoint,
    async handle(call) {
      const caller = await identify(endpoint, call);
      const inside = caller && 'institutionId' in caller ? caller : undefined;
      if (endpoint.module && inside && !inside.modules.includes(endpoint.module)) throw faults.moduleOff();
      const { app, now, request, reply } = call;
      const params = endpoint.params && parseInput(endpoint.params, request.params);
      const query = endpoint.query && parseInput(endpoint.query, request.query);
      const body = endpoint.body && parseInput(endpoint.body, request.body);
      const run = (db?: Scope) => handler({ app, now, request, reply, caller, params, query, body, db } as never);
      if (!inside) return run();
      return inTransaction
        ? app.database.write(inside.institutionId, run)
        : run(app.database.read(inside.institutionId));
    },
  };
}

/**
 * Serves an endpoint: identifies the caller, checks role and module, and parses the input. A member's or parent's
 * handler gets `db`, confined to the institution. Unless it is a GET, it runs in one transaction.
 */
export const route = <E extends Endpoint>(
  endpoint: E,
  handler: Handler<E, E['method'] extends 'GET' ? Scope : WriteScope>,
): Route => define(endpoint, handler, endpoint.method !== 'GET');

/** For a handler that waits on a file, a hash or another server. It opens its own short transactions. */
export const slowRoute = <E extends Endpoint>(endpoint: E, handler: Handler<E, Scope>): Route =>
  define(endpoint, handler, false);

/** The value, or a 404. */
export function found<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw faults.notFound();
  return value;
}

/** As the file system, SQLite and PostgreSQL say it. */
const OUT_OF_SPACE = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

/** What to answer for anything thrown. Errors of Fastify and its plugins carry a status code. */
export function faultFor(error: unknown): Fault {
  if (error instanceof Fault) return error;
  const { statusCode = 500, code = '' } = error as { statusCode?: number; code?: string };
  if (OUT_OF_SPACE.has(code)) return faults.diskFull();
  if (statusCode === 404) return faults.notFound();
  if (statusCode === 413) return faults.tooLarge();
  if (statusCode === 415) return faults.wrongContentType();
  if (statusCode === 429) return faults.tooManyRequests();
  return statusCode < 500 ? faults.malformed() : faults.serverError();
}
