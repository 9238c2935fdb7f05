import { colors } from '@rollbook/core/shared/colors';

export { colors };
export type ColorName = keyof typeof colors;

/** Ink on tint, for what has a status. */
export const tones = {
  good: { ink: 'good', tint: 'goodTint' },
  waiting: { ink: 'waiting', tint: 'waitingTint' },
  bad: { ink: 'bad', tint: 'badTint' },
  neutral: { ink: 'secondary', tint: 'idle' },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;
export type Space = keyof typeof space;

export const radii = { hero: 28, card: 22, row: 18, control: 15, segment: 12, round: 999 } as const;

export const sizes = {
  rim: 1.2,
  touch: 44,
  field: 50,
  mainAction: 56,
  sidebar: 240,
  form: 640,
  content: 1400,
  cramped: 360,
  wide: 900,
} as const;

export const shadows = { card: '0 4px 8px rgba(0,0,0,0.08)', raised: '0 8px 12px rgba(0,0,0,0.12)' } as const;

export type Weight = 400 | 700 | 900;

export const typeScale = {
  figure: { size: 30, line: 36, weight: 900, color: 'navy' },
  title: { size: 22, line: 29, weight: 900, color: 'navy' },
  heading: { size: 18, line: 24, weight: 900, color: 'navy' },
  row: { size: 16, line: 20, weight: 700, color: 'navy' },
  /** Chips, toggles, field labels and the words of a line that must stand out. */
  strong: { size: 14, line: 19, weight: 700, color: 'navy' },
  body: { size: 15, line: 20, weight: 400, color: 'secondary' },
  long: { size: 15, line: 22, weight: 400, color: 'typed' },
  /** A row's second line. */
  small: { size: 13, line: 17, weight: 400, color: 'secondary' },
  /** Pills, counts, tab labels and column headings. */
  tag: { size: 12.5, line: 16, weight: 700, color: 'secondary' },
  label: { size: 11, line: 15, weight: 900, color: 'bronze' },
} as const satisfies Record<string, { size: number; line: number; weight: Weight; color: ColorName }>;
