import type { Section } from '../section';
import { absences } from './absences';
import { albums } from './albums';
import { invitations } from './invitations';
import { invoices } from './invoices';
import { messages } from './messages';
import { month } from './month';
import { more } from './more';
import { news } from './news';
import { today } from './today';

export const SECTIONS: Section[] = [today, absences, month, news, albums, invitations, messages, invoices, more];
