import { colors } from '@rollbook/core/shared/colors';

const tones = (['good', 'waiting', 'bad'] as const).map(
  (tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Tint`]} }`,
);

/** Used in two rules, since a browser that does not know `:has` drops the whole of a rule that holds it. */
const CHOSEN = `border-color: ${colors.navy}; background: ${colors.navy}; color: ${colors.brightGold}`;

/** The text is set in the device's own font, since the app's would weigh more than the whole page. */
export const RULES = `
*, ::before { box-sizing: border-box }
html { scroll-padding-bottom: 92px; background: ${colors.amber}; -webkit-text-size-adjust: 100% }
body { min-height: 100vh; margin: 0; padding: 12px 12px calc(84px + env(safe-area-inset-bottom)); color: ${colors.secondary}; overflow-wrap: anywhere;
  font: 400 1rem/1.4 Roboto, -apple-system, 'Segoe UI', Arial, sans-serif;
  background: radial-gradient(farthest-corner, ${colors.glow}, ${colors.amber} 75%, ${colors.deepAmber}) }
header, main { max-width: 600px; margin: 0 auto 12px }
main, form, .card, .item, .stack { display: flex; flex-direction: column; gap: 12px }
h1, h2, h3, p, ol, figure { margin: 0; padding: 0 }
h1, h2, h3 { color: ${colors.navy}; font-weight: 900; line-height: 1.2 }
h1 { font-size: 1.375rem }
h2 { font-size: 1.125rem }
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

header { text-align: center }
.label { color: ${colors.deepBronze}; font-size: .75rem; font-weight: 900; letter-spacing: .12em; text-transform: uppercase }
.foot { color: ${colors.navy}; font-size: .875rem; text-align: center }
.stack:empty { display: none }

nav { position: fixed; z-index: 1; right: 0; bottom: 0; left: 0; padding-bottom: env(safe-area-inset-bottom); background: ${colors.deepNavy} }
nav .stack { flex-direction: row; gap: 0; max-width: 600px; margin: 0 auto }
nav a { position: relative; display: flex; flex: 1 1 auto; flex-direction: column; align-items: center; gap: 2px; min-width: 48px;
  padding: 9px 2px 8px; color: ${colors.white}; font-size: min(.75rem, 3.5vw); text-align: center; text-decoration: none }
nav a[aria-current] { color: ${colors.brightGold}; box-shadow: inset 0 -3px ${colors.brightGold} }
nav a:focus-visible { outline-color: ${colors.white}; outline-offset: -3px }
nav svg { width: 24px; height: 24px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
nav .badge { position: absolute; top: 4px; left: calc(50% + 3px); font-size: 12px }
.badge { min-width: 20px; padding: 1px 6px; border-radius: 10px; background: ${colors.brightGold}; color: ${colors.navy};
  font-size: .75rem; text-align: center; white-space: nowrap }

.card { padding: 16px; border: 1px solid ${colors.rim}; border-radius: 22px; background: ${colors.card}; box-shadow: 0 4px 8px #00000014 }
.item { gap: 6px; padding: 12px; border-radius: 18px; background: ${colors.inset} }
.own { margin-left: 24px; background: ${colors.waitingTint} }
.theirs { margin-right: 24px; background: ${colors.idle} }
.item .photo img { height: 180px; object-fit: cover }
.row { flex-flow: row wrap; align-items: center; gap: 4px 8px; min-height: 52px; padding: 8px 32px 8px 16px; position: relative; text-decoration: none }
.row::after { content: ''; position: absolute; top: calc(50% - 4px); right: 16px; width: 8px; height: 8px; border: solid; border-width: 2px 2px 0 0; transform: rotate(45deg) }
.row .hint { font-weight: 400 }
.quiet { gap: 2px; background: ${colors.inset} }
.quiet h2 { font-size: 1rem }
.emergency { border: 2px solid ${colors.bad}; background: ${colors.badTint} }
.emergency h2 { color: ${colors.bad} }
.child + .child { padding-top: 12px; border-top: 1px solid ${colors.divider} }
.aside { display: flex; align-items: center; min-height: 44px; margin: -12px -8px; padding: 0 8px; font-size: .875rem }
.weeks { display: grid; gap: 4px }
.week { display: grid; grid-auto-columns: minmax(0, 1fr); grid-auto-flow: column; gap: 4px; list-style: none }
.week li { min-height: 54px; padding: 6px 1px; border-radius: 12px; font-size: min(.75rem, 3.7vw); line-height: 1.25; text-align: center; hyphens: auto }
.week b { display: block; color: ${colors.navy}; font-size: 1.08em }
.week span { display: block; overflow-wrap: break-word }
.week .open { box-shadow: inset 0 0 0 1px ${colors.divider} }
.week [aria-current] { box-shadow: inset 0 0 0 2px ${colors.navy} }
.actions { display: flex; flex-wrap: wrap; gap: 8px }
.actions > * { flex: 1 1 auto }
.actions > [open] { flex-basis: 100% }
.spread { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 8px }
.spread > b:last-child { margin-left: auto }
.card > a[target]:not(.button) { display: flex; align-items: center; min-height: 44px }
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
::file-selector-button { margin-right: 8px; padding: 4px 10px; border: 0; border-radius: 12px; background: ${colors.idle}; color: ${colors.navy}; font: inherit; font-weight: 700 }
.field > [aria-invalid] { border: 2px solid ${colors.error} }

.chips { display: flex; flex-wrap: wrap; gap: 6px }
.chips > form { flex: 1 }
.chip, .button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 46px; padding: 4px 14px;
  border: 1px solid ${colors.gold}; background: ${colors.white}; color: ${colors.navy}; font: inherit; text-decoration: none; cursor: pointer }
.chip { border-radius: 23px; font-size: .9375rem; font-weight: 700 }
.languages { justify-content: center; gap: 4px }
.languages .chip { flex: 1 1 40%; padding: 4px 9px; font-size: .875rem }
label.chip { flex: 1 1 40% }
.chip input { flex: none; width: 18px; height: 18px; margin: 0; accent-color: ${colors.brightGold} }
.chip[aria-current], .action { ${CHOSEN} }
.chip:has(:checked) { ${CHOSEN} }
.button { border-radius: 15px; font-weight: 900; text-align: center }
.button.main { min-height: 56px; background: ${colors.brightGold}; font-size: 1.125rem }
.button.danger { border-color: ${colors.bad}; background: ${colors.bad}; color: ${colors.white} }
.chip:active, .button:active, .row:active, nav a:active { opacity: .7 }
summary::-webkit-details-marker { display: none }
details[open] > summary { margin-bottom: 12px }
${tones.join('\n')}
`;
