export const colors = {
  navy: '#061B33',
  deepNavy: '#041226',
  night: '#010610',
  raisedNavy: '#0B1D3A',
  gold: '#D4AF37',
  brightGold: '#F2C94C',
  bronze: '#8A610D',
  deepBronze: '#5C3F00',
  rim: '#EED58A',
  glow: '#FBF0CB',
  amber: '#F7CC5C',
  deepAmber: '#EBB53A',
  card: '#FFFDF7',
  inset: '#FFF8E1',
  idle: '#EEEEEE',
  divider: '#E5E7EB',
  white: '#FFFFFF',
  typed: '#111827',
  secondary: '#374151',
  hint: '#5F6673',
  mist: '#D5DCE6',
  error: '#B42318',
  good: '#157347',
  goodTint: '#E8F8EF',
  waiting: '#7A5200',
  waitingTint: '#FFF4CF',
  bad: '#9A241C',
  badTint: '#FFE0DE',
  glassOnGold: 'rgba(255,255,255,0.45)',
  glassOnDark: 'rgba(255,255,255,0.14)',
  veil: 'rgba(1,6,16,0.4)',
  clear: 'transparent',
} as const;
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
  wide: 900,
} as const;

export const shadows = { card: '0 4px 8px rgba(0,0,0,0.08)', raised: '0 8px 12px rgba(0,0,0,0.12)' } as const;

export type Weight = 500 | 700 | 900;

export const typeScale = {
  figure: { size: 30, line: 36, weight: 900, color: 'navy' },
  title: { size: 22, line: 27, weight: 900, color: 'navy' },
  heading: { size: 18, line: 23, weight: 900, color: 'navy' },
  row: { size: 16, line: 20, weight: 900, color: 'navy' },
  body: { size: 14, line: 19, weight: 700, color: 'secondary' },
  long: { size: 15, line: 22, weight: 500, color: 'typed' },
  small: { size: 12.5, line: 16, weight: 700, color: 'secondary' },
  label: { size: 11, line: 15, weight: 900, color: 'bronze' },
} as const satisfies Record<string, { size: number; line: number; weight: Weight; color: ColorName }>;
