import type { Language } from '@rollbook/core/locales/languages';
import type { Fault } from '@rollbook/core/shared/faults';
import type { Content } from '@rollbook/core/shared/html';
import type { ModuleName } from '@rollbook/core/shared/modules';
import type { App } from '#platform/app';
import type { Scope, WriteScope } from '#platform/database/scope';
import type { ParentCaller } from '#platform/http/callers';

/** One request from a parent whose link works. */
export interface Visit<Db extends Scope = Scope> {
  app: App;
  now: Date;
  db: Db;
  parent: ParentCaller;
  /** `/p/TOKEN`, which every address on the page begins with. */
  home: string;
  query: URLSearchParams;
}

/** A form that was turned down. The section shows it again, with what the parent typed and the errors beside the fields. */
export interface Refused {
  action: string;
  form: URLSearchParams;
  fault: Fault;
}

export interface Action {
  /** Runs in one transaction, and throws a `Fault` to refuse. Sending the same form twice must do no harm. */
  run: (visit: Visit<WriteScope>, form: URLSearchParams) => Promise<void>;
  /** What the page says afterwards. */
  done: (language: Language) => string;
}

/** One part of the parent's page, at `/p/TOKEN/name`. */
export interface Section {
  name: string;
  /** The section is hidden, and its forms are refused, while this module is off. */
  module: ModuleName;
  title: (language: Language) => string;
  render: (visit: Visit, refused?: Refused) => Promise<Content>;
  /** Keyed by the `action` that its forms are made with. */
  actions?: Record<string, Action>;
}
