import { encode } from 'uqr';
import { translator } from '../locales/translator';
import { html } from '../shared/html';
import type { ListedContact } from './schema';

/** Four slips to a sheet of A4, with lines to cut along. */
// prettier-ignore
const STYLE = html`<style>
  @page { size: A4; margin: 10mm }
  body { margin: 0; font: 11pt/1.35 Roboto, Arial, sans-serif; color: #000 }
  article { display: flex; align-items: center; gap: 6mm; box-sizing: border-box; min-height: 66mm; padding: 4mm;
    border: 0.5pt dashed #777; break-inside: avoid; overflow-wrap: anywhere }
  svg { flex: none; width: 48mm; height: 48mm }
  h1 { margin: 0; font-size: 15pt }
  p { margin: 1.5mm 0 }
  code { font-size: 9pt; word-break: break-all }
</style>`;

/** The blank modules that a scanner needs around a code. */
const QUIET_ZONE = 4;

function qrCode(text: string) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const strokes = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map((run) => `M${run.index} ${y + 0.5}h${run[0].length}`),
  );
  return html`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges" aria-hidden="true">
    <path stroke="#000" d="${strokes}" />
  </svg>`;
}

type Slip = Pick<ListedContact, 'name' | 'language' | 'children'> & { url: string };

function slipOf({ name, language, children, url }: Slip, institution: string) {
  const t = translator('parentSlip', language);
  return html`<article lang="${language}">
    ${qrCode(url)}
    <div>
      <h1>${name}</h1>
      <p><b>${children.map((child) => `${child.name} (${child.className})`).join(', ')}</b></p>
      <p>${t('scan', { institution })}</p>
      <p><code>${url}</code></p>
      <p>${t('keep')}</p>
    </div>
  </article>`;
}

/** A slip for each contact, with siblings together and in the contact's language, whose texts must be loaded. */
export const slipsHtml = (title: string, institution: string, slips: Slip[]): string =>
  html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${slips.map((slip) => slipOf(slip, institution))}
      </body>
    </html>`.toString();
