import type { Language } from '@rollbook/core/locales/languages';
import { faultText } from '@rollbook/core/shared/faults';
import { html, type Content, type Html } from '@rollbook/core/shared/html';
import { readTypedDate } from '@rollbook/core/shared/typed-date';
import { tokenize } from 'linkifyjs';
import type { Refused } from './section';

export type Tone = 'good' | 'waiting' | 'bad' | 'neutral';

export const card = (title: string, content: Content) =>
  html`<section class="card">
    <h2>${title}</h2>
    ${content}
  </section>`;

export const plainCard = (content: Content) => html`<div class="card">${content}</div>`;

export const pill = (tone: Tone, label: string) => html`<span class="pill ${tone}">${label}</span>`;

export const notice = (tone: Tone, text: string) =>
  html`<p class="notice ${tone}" role="${tone === 'bad' ? 'alert' : 'status'}">${text}</p>`;

export const badge = (count: number) => count > 0 && html`<b class="badge">${count > 99 ? '99+' : count}</b>`;

/** A list of cards that the page's script keeps up to date. */
export const live = (id: string, cards: Content) => html`<div id="${id}" class="stack" data-live>${cards}</div>`;

export const outwardLink = (url: string, label: string, look = '') =>
  html`<a class="${look}" href="${url}" target="_blank" rel="noopener noreferrer">${label}</a>`;

function linked(text: string) {
  return tokenize(text).map((token) => {
    const url = token.t === 'url' ? token.toHref('https') : '';
    return /^https?:\/\//i.test(url) ? outwardLink(url, token.v) : token.v;
  });
}

/** Something that a person wrote, with its line breaks, and with web addresses that can be tapped. */
export const written = (text: string | null) => text && html`<p class="written">${linked(text)}</p>`;

/** With the frame, the styles and the script, a page then stays under 60 kB. */
const MOST_LIST_BYTES = 36_000;

/** The cards of as many items as fit on one page, and at least one. `cutAfter` is the last item if some did not fit. */
export function fitting<Item>(items: Item[], cardOf: (item: Item) => Html) {
  const cards: Html[] = [];
  let bytes = 0;
  for (const item of items) {
    const next = cardOf(item);
    bytes += Buffer.byteLength(next.toString());
    if (bytes > MOST_LIST_BYTES && cards.length > 0) return { cards, cutAfter: items[cards.length - 1] };
    cards.push(next);
  }
  return { cards };
}

export const button = (kind: 'main' | 'action' | 'secondary' | 'danger', label: string) =>
  html`<button class="button ${kind}">${label}</button>`;

export const hidden = (name: string, value: string) => html`<input type="hidden" name="${name}" value="${value}" />`;

/** Posts to the address that it is shown at. The server does the checking, in the parent's language. */
export const form = (action: string, content: Content, { withFile = false } = {}) =>
  html`<form method="post" ${withFile && html`enctype="multipart/form-data"`} novalidate>
    ${hidden('action', action)}${content}
  </form>`;

/** A button that opens a question, or a small form. */
export const unfolding = (label: string, content: Content, open = false) =>
  html`<details ${open && 'open'}>
    <summary class="button secondary">${label}</summary>
    ${content}
  </details>`;

/** A browser without a date picker sends the date as it was typed. */
export const dateOf = (typed: string | null) => readTypedDate(typed ?? '', 'dmy') ?? typed?.trim();

interface FieldOptions {
  label: string;
  hint?: string;
  /** What it holds until the parent types. */
  initial?: string;
}

/** The fields of one form. After a refusal they hold what the parent typed, each with its error. `id` tells forms apart. */
export function fieldsOf(id: string, language: Language, refused: Refused | undefined) {
  const errorOf = (name: string) => {
    const code = refused?.fault.fields?.[name];
    return code && faultText(code, language, refused.fault.details.values);
  };
  const valueOf = (name: string, initial = '') => (refused ? (refused.form.get(name) ?? '') : initial);

  function described(name: string, hint: string | undefined) {
    const error = errorOf(name);
    const text = error ?? hint;
    return {
      by: text && html`aria-describedby="${id}-${name}-help"`,
      help: text && html`<p id="${id}-${name}-help" class="${error ? 'error' : 'hint'}">${text}</p>`,
    };
  }

  function field(name: string, { label, hint }: FieldOptions, control: (attributes: Content) => Content) {
    const { by, help } = described(name, hint);
    const invalid = errorOf(name) && html`aria-invalid="true"`;
    return html`<div class="field">
      <label for="${id}-${name}">${label}</label
      >${control(html`id="${id}-${name}" name="${name}" ${by} ${invalid}`)}${help}
    </div>`;
  }

  return {
    date: (name: string, options: FieldOptions) =>
      field(
        name,
        options,
        (attributes) => html`<input type="date" ${attributes} value="${valueOf(name, options.initial)}" />`,
      ),

    text: (name: string, options: FieldOptions & { most: number }) =>
      field(
        name,
        options,
        (attributes) =>
          html`<textarea ${attributes} rows="3" maxlength="${options.most}">
${valueOf(name, options.initial)}</textarea>`,
      ),

    /** A browser cannot be given a file back, so after a refusal the parent chooses again. */
    file: (name: string, options: FieldOptions & { types: string[] }) =>
      field(name, options, (attributes) => html`<input type="file" ${attributes} accept="${options.types.join()}" />`),

    /** Chips: one of them for `radio`, any number for `checkbox`. */
    choice(
      name: string,
      type: 'radio' | 'checkbox',
      choices: { value: string; label: string }[],
      options: FieldOptions,
    ) {
      const { by, help } = described(name, options.hint);
      const chosen = refused ? refused.form.getAll(name) : [options.initial];
      const chips = choices.map(
        ({ value, label }) =>
          html`<label class="chip"
            ><input
              type="${type}"
              name="${name}"
              value="${value}"
              ${chosen.includes(value) && 'checked'}
            />${label}</label
          >`,
      );
      return html`<fieldset class="field" ${by}>
        <legend>${options.label}</legend>
        <div class="chips">${chips}</div>
        ${help}
      </fieldset>`;
    },
  };
}
