import { readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { colors } from '@rollbook/core/shared/colors';
import { FONT_RANGES } from '@rollbook/core/shared/font-ranges';
import { DIST } from '#platform/config';

/** The web app's font files, whose names hold a hash. Without a web build the device's own font serves. */
async function fontFaces() {
  const files = await readdir(join(DIST, 'web/assets'), { recursive: true }).catch(() => []);
  return Object.entries(FONT_RANGES).map(([part, range]) => {
    const file = files.find((each) => each.includes(`roboto-${part}-wght`))?.replaceAll(sep, '/');
    return file
      ? `@font-face { font-family: Rollbook; font-weight: 100 900; font-display: swap; src: url("/assets/${file}"); unicode-range: ${range} }`
      : '';
  });
}

const tones = (['good', 'waiting', 'bad'] as const).map(
  (tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Tint`]} }`,
);

/** Used in two rules, since a browser that does not know `:has` drops the whole of a rule that holds it. */
const CHOSEN = `border-color: ${colors.navy}; background: ${colors.navy}; color: ${colors.brightGold}`;

const RULES = `
*, ::before { box-sizing: border-box }
html { background: ${colors.amber}; -webkit-text-size-adjust: 100% }
body { min-height: 100vh; margin: 0; padding: 16px 12px 32px; color: ${colors.secondary}; overflow-wrap: anywhere;
  font: 500 1rem/1.4 Rollbook, Roboto, system-ui, sans-serif;
  background: radial-gradient(farthest-corner, ${colors.glow}, ${colors.amber} 75%, ${colors.deepAmber}) }
header, nav, main, footer { max-width: 600px; margin: 0 auto 12px }
main, form, .card, .item, .stack { display: flex; flex-direction: column; gap: 12px }
h1, h2, h3, p, ul, figure { margin: 0; padding: 0 }
h1, h2, h3 { color: ${colors.navy}; font-weight: 900; line-height: 1.2 }
h1 { font-size: 1.5rem }
h2 { font-size: 1.25rem }
h3 { font-size: 1rem }
a { color: ${colors.navy}; font-weight: 700 }
img, video, audio { display: block; max-width: 100%; border-radius: 15px }
video, audio { width: 100% }
video { max-height: 70vh; background: ${colors.night} }
.photo img { max-height: 70vh }
.tiles { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(8.5rem, 45%), 1fr)); gap: 8px }
.tiles img { width: 100%; aspect-ratio: 1; object-fit: cover }
.tiles > :not(.photo) { grid-column: 1 / -1 }
.album { display: flex; flex-direction: column; gap: 4px; padding-bottom: 8px; text-decoration: none }
.album .blank { aspect-ratio: 1; border-radius: 15px; background: ${colors.navy} }
:focus-visible { outline: 3px solid ${colors.bronze}; outline-offset: 2px }

header { padding: 16px 20px; border: 1px solid ${colors.gold}; border-radius: 28px; background: ${colors.navy}; text-align: center }
header h1 { color: ${colors.white} }
header p { color: ${colors.brightGold}; font-weight: 700 }
footer { display: grid; gap: 12px; color: ${colors.navy}; font-size: .875rem; text-align: center }
footer .chips { justify-content: center; gap: 4px }
footer .chip { padding: 4px 9px; font-size: inherit }

.card { padding: 16px; border: 1px solid ${colors.rim}; border-radius: 22px; background: ${colors.card}; box-shadow: 0 4px 8px #00000014 }
.item { gap: 6px; padding: 12px; border-radius: 18px; background: ${colors.inset} }
.spread { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 8px }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 9.5rem), 1fr)); align-items: start; gap: 12px }
.written { color: ${colors.typed}; white-space: pre-wrap }
.hint { color: ${colors.hint}; font-size: .875rem }
.error { color: ${colors.error}; font-size: .875rem; font-weight: 700 }
.pill { padding: 3px 10px; border-radius: 12px; font-size: .8125rem; font-weight: 700 }
.notice { padding: 12px 16px; border-radius: 15px; font-weight: 700 }
.neutral { color: ${colors.secondary}; background: ${colors.idle} }

.field { display: grid; gap: 4px; min-width: 0; margin: 0; padding: 0; border: 0 }
.field > label, legend { padding: 0; color: ${colors.navy}; font-size: .875rem; font-weight: 700 }
legend { margin-bottom: 4px }
.field > input, textarea { width: 100%; min-width: 0; min-height: 50px; padding: 12px; border: 1px solid ${colors.bronze}; border-radius: 15px;
  appearance: none; background: ${colors.white}; color: ${colors.typed}; font: inherit; resize: vertical }
.field > [aria-invalid] { border: 2px solid ${colors.error} }

.chips { display: flex; flex-wrap: wrap; gap: 6px }
.chips > form { flex: 1 }
nav .chip { flex: 1 1 30%; padding: 4px 6px; font-size: .875rem; white-space: nowrap }
@media (min-width: 624px) { nav .chip { flex-basis: auto } }
.chip, .button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 46px; padding: 4px 14px;
  border: 1px solid ${colors.gold}; background: ${colors.white}; color: ${colors.navy}; font: inherit; text-decoration: none; cursor: pointer }
.chip { border-radius: 23px; font-size: .9375rem; font-weight: 700 }
label.chip { flex: 1 1 40% }
.chip input { flex: none; width: 18px; height: 18px; margin: 0; accent-color: ${colors.brightGold} }
.chip[aria-current], .action { ${CHOSEN} }
.chip:has(:checked) { ${CHOSEN} }
.button { border-radius: 15px; font-weight: 900; text-align: center }
.button.main { min-height: 56px; background: ${colors.brightGold}; font-size: 1.125rem }
.button.danger { border-color: ${colors.bad}; background: ${colors.bad}; color: ${colors.white} }
.chip:active, .button:active { opacity: .7 }
summary::-webkit-details-marker { display: none }
details[open] > summary { margin-bottom: 12px }
`;

export const buildStylesheet = async () => [...(await fontFaces()), RULES, ...tones].join('\n');
