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
  /** True when the page's script asks. The parent then sees only the parts marked as live. */
  isRefresh: boolean;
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
  /** What the page says afterwards, once. */
  done?: (language: Language) => string;
  /** The place that opens afterwards. Without it the parent stays where the form was. */
  next?: string;
  /** The form may carry a photo or a document, which `run` finds stored under `mediaId`. */
  takesFile?: boolean;
}

/** One part of the parent's page, at `/p/TOKEN/name`. */
export interface Section {
  name: string;
  /** The section is hidden, and its forms are refused, while this module is off. */
  module?: ModuleName;
  title: (language: Language) => string;
  render: (visit: Visit, refused?: Refused) => Promise<Content>;
  /** How many things in it are new or await the parent's answer. */
  count?: (visit: Visit) => Promise<number>;
  /** Keyed by the `action` that its forms are made with. */
  actions?: Record<string, Action>;
}

export const isOn = ({ parent }: Visit, { module }: Pick<Section, 'module'>) =>
  module === undefined || parent.modules.includes(module);

/** For what looking at the page changes, such as what counts as read. */
export const noteDown = ({ app, parent }: Visit, write: (db: WriteScope) => Promise<unknown>) =>
  app.database.write(parent.institutionId, write);
