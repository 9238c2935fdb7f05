import { translator } from '@rollbook/core/locales/translator';
import type { Media } from '@rollbook/core/media/schema';
import { clockText, sizeText } from '@rollbook/core/media/text';
import { html } from '@rollbook/core/shared/html';
import { fileAddress } from './files';
import type { Visit } from './section';

/** A picture that opens in full, a player, or a document to download. Put several into a `<div class="tiles">`. */
export function mediaPart(visit: Visit, media: Media) {
  const { kind, name, durationSec, sizeBytes } = media;
  const { language } = visit.parent;
  const word = translator('mediaWords', language)(kind);
  const url = fileAddress(visit, media, 'file');
  if (kind === 'image') {
    const thumbnail = fileAddress(visit, media, 'thumbnail');
    return html`<a class="photo" href="${url}"><img src="${thumbnail}" alt="${word}" loading="lazy" /></a>`;
  }
  if (kind === 'document')
    return html`<a class="button secondary" href="${url}">${name} · ${sizeText(sizeBytes, language)}</a>`;
  // A player that loaded anything early would keep the signed address, and fail once that has expired.
  return html`<figure>
    <figcaption><b>${word} · ${clockText(durationSec ?? 0)}</b></figcaption>
    ${
      kind === 'video'
        ? html`<video controls playsinline preload="none" src="${url}" aria-label="${word}"></video>`
        : html`<audio controls preload="none" src="${url}" aria-label="${word}"></audio>`
    }
  </figure>`;
}
