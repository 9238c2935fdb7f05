import type { DayKind } from '@rollbook/core/attendance/month-sheet/sheet';
import type { Tone } from '@/src/theme/tokens';

export const KIND_TONES: Record<DayKind, Tone> = {
  present: 'good',
  sick: 'bad',
  holiday: 'bad',
  homeDay: 'bad',
  other: 'bad',
  excluded: 'neutral',
  notMarked: 'waiting',
};
