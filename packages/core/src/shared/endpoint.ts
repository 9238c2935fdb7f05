import type * as z from 'zod';
import type { ModuleName } from './modules';

/** Who may call: anyone, any signed-in account, an active member, a manager, or a parent's link token. */
export type Access = 'public' | 'account' | 'staff' | 'manager' | 'parent';

/** One route of the API. The server, the app, the OpenAPI document and the tests all read this declaration. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  access: Access;
  /** Refused with `moduleOff` while this module is switched off. */
  module?: ModuleName;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The text fields of a multipart body, which come before its `file`. The handler reads the parts itself. */
  multipart?: z.ZodObject;
  /** Without one the answer is 204, unless the handler sends its own. */
  response?: z.ZodType;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type Output<E extends Endpoint> = E['response'] extends z.ZodType ? z.output<E['response']> : void;

export const pathOf = ({ path }: Endpoint, params: unknown): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent((params as Record<string, string>)[name] ?? ''));
