import type { Language } from '../../locales/languages';
import { translator } from '../../locales/translator';
import type { DayKind } from './sheet';

const SIGNS = { present: '✓', notMarked: '?' };

/** What stands for each kind of day in a narrow cell. */
export const kindCode = (kind: DayKind, language: Language): string =>
  kind === 'present' || kind === 'notMarked' ? SIGNS[kind] : translator('dayCodes', language)(kind);

export const kindName = (kind: DayKind, language: Language): string =>
  kind === 'excluded' ? translator('monthSheet', language)(kind) : translator('attendanceWords', language)(kind);
