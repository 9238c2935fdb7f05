import type { Section } from '../section';
import { absences } from './absences';

/** In the order of the navigation. A link opens the first whose module is on. */
export const SECTIONS: Section[] = [absences];
