import type { Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import type { Media } from '@rollbook/core/media/schema';
import { clockText, sizeText } from '@rollbook/core/media/text';
import { html } from '@rollbook/core/shared/html';

/** A picture that opens in full, a player, or a document to download. Put several into a `<div class="tiles">`. */
export function mediaPart({ kind, name, url, thumbnailUrl, durationSec, sizeBytes }: Media, language: Language) {
  const word = translator('mediaWords', language)(kind);
  if (kind === 'image')
    return html`<a class="photo" href="${url}"><img src="${thumbnailUrl ?? url}" alt="${word}" loading="lazy" /></a>`;
  if (kind === 'document')
    return html`<a class="button secondary" href="${url}" download>${name} · ${sizeText(sizeBytes, language)}</a>`;
  return html`<figure>
    ${
      kind === 'video'
        ? html`<video controls playsinline preload="metadata" src="${url}" aria-label="${word}"></video>`
        : html`<audio controls preload="none" src="${url}" aria-label="${word}"></audio>`
    }
    <figcaption class="hint">${word} · ${clockText(durationSec ?? 0)}</figcaption>
  </figure>`;
}
