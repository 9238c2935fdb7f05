import type { Language } from '@rollbook/core/locales/languages';
import { faultText } from '@rollbook/core/shared/faults';
import { html, type Content } from '@rollbook/core/shared/html';
import type { Refused } from './section';

type Tone = 'good' | 'waiting' | 'bad' | 'neutral';

export const card = (title: string, content: Content) =>
  html`<section class="card">
    <h2>${title}</h2>
    ${content}
  </section>`;

export const pill = (tone: Tone, label: string) => html`<span class="pill ${tone}">${label}</span>`;

export const notice = (tone: Tone, text: string) =>
  html`<p class="notice ${tone}" role="${tone === 'bad' ? 'alert' : 'status'}">${text}</p>`;

/** Something that a person wrote, with its line breaks. */
export const written = (text: string | null) => text && html`<p class="written">${text}</p>`;

export const button = (kind: 'main' | 'action' | 'secondary' | 'danger', label: string) =>
  html`<button class="button ${kind}">${label}</button>`;

export const hidden = (name: string, value: string) => html`<input type="hidden" name="${name}" value="${value}" />`;

/** Posts to the address that it is shown at. The server does the checking, in the parent's language. */
export const form = (action: string, content: Content) =>
  html`<form method="post" novalidate>${hidden('action', action)}${content}</form>`;

/** A button that opens a question, for a step that cannot be undone. */
export const confirmed = (label: string, content: Content) =>
  html`<details>
    <summary class="button secondary">${label}</summary>
    ${content}
  </details>`;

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
