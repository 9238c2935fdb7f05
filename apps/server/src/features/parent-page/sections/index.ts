import type { Section } from '../section';
import { absences } from './absences';
import { albums } from './albums';
import { invitations } from './invitations';
import { invoices } from './invoices';
import { messages } from './messages';
import { news } from './news';

/** In the order of the navigation. A link opens the first whose module is on. */
export const SECTIONS: Section[] = [absences, news, albums, invitations, messages, invoices];
