import type { Chart } from './sections';

export const GRID_LINES = 4;

/** The top of the value axis: a round number that divides into whole steps. */
export function axisTop({ series }: Chart): number {
  const step = Math.max(GRID_LINES, ...series.flatMap(({ values }) => values)) / GRID_LINES;
  const unit = 10 ** Math.floor(Math.log10(step));
  return Math.ceil(step / unit) * unit * GRID_LINES;
}

/** The labels that fit side by side within the width, each with the middle of its group of bars as a share of the width. */
export function axisLabels({ labels }: Chart, width: number, characterWidth: number) {
  const room = (Math.max(...labels.map((label) => label.length)) + 1) * characterWidth;
  const every = Math.ceil((room * labels.length) / width);
  const fitting = labels
    .map((label, index) => ({ label, at: (index + 0.5) / labels.length }))
    .filter(({ at }, index) => index >= Math.floor((every - 1) / 2) && (1 - at) * width >= room / 2);
  // Counted from the end, since the latest bars are the ones that people read.
  return fitting.filter((_, index) => (fitting.length - 1 - index) % every === 0);
}
