import type { Language } from '../locales/languages';
import { textOf, type TextKey, type Values } from '../locales/translator';

/** The body of every error answer. `fields` maps a field's path to a code; `values` fills the code's text. */
export interface FaultBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  values?: Values;
}

export interface FaultDetails {
  /** Shows the fault beside this form field. */
  field?: string;
  fields?: Record<string, string>;
  values?: Values;
  /** More members for the answer's body, such as the request that a new one overlaps. */
  extra?: Record<string, unknown>;
}

/** A refusal that the caller can understand and act on. */
export class Fault extends Error {
  readonly fields?: Record<string, string>;

  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: FaultDetails = {},
  ) {
    const named = Object.entries(details.fields ?? {}).map(([path, cause]) => `${path}: ${faultText(cause, 'en')}`);
    super(named.length > 0 ? named.join('; ') : faultText(code, 'en', details.values));
    this.fields = details.field ? { [details.field]: code } : details.fields;
  }

  get values() {
    return this.details.values;
  }

  body(): FaultBody {
    const { extra, values } = this.details;
    return { ...extra, code: this.code, message: this.message, fields: this.fields, values };
  }
}

/** The text for a fault code. A code from a newer server reads as a general refusal. */
export function faultText(code: string, language: Language, values?: Values): string {
  return textOf('faults', [code, 'refused'], language, values);
}

/** Declares fault codes with their HTTP status. The types refuse a code that has no text in the catalogues. */
export function defineFaults<Code extends string>(
  statuses: Record<Code, number> & Record<Exclude<Code, TextKey<'faults'>>, never>,
) {
  const makers = (Object.keys(statuses) as Code[]).map((code) => [
    code,
    (details?: FaultDetails) => new Fault(statuses[code], code, details),
  ]);
  return Object.fromEntries(makers) as Record<Code, (details?: FaultDetails) => Fault>;
}

export const faults = defineFaults({
  refused: 422,
  unauthorized: 401,
  forbidden: 403,
  moduleOff: 403,
  httpsRequired: 403,
  diskFull: 507,
  notFound: 404,
  tooLarge: 413,
  malformed: 422,
  wrongContentType: 422,
  invalid: 422,
  tooManyRequests: 429,
  serverError: 500,
  offline: 0,
  timeout: 0,
  unexpected: 0,
  required: 422,
  badValue: 422,
  tooLong: 422,
  tooMany: 422,
  chooseOne: 422,
  badEmail: 422,
  badDate: 422,
  badTime: 422,
  endBeforeStart: 422,
  rangeTooLong: 422,
});
