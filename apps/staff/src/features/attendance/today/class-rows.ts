import type { RegisterChild } from '@rollbook/core/attendance/schema';
import { classDay } from '@rollbook/core/attendance/today/location-day';
import { sortedByName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { Formats } from '@rollbook/core/shared/format';
import { pendingKey } from '../sync/engine/entry';
import type { RegisterView } from '../sync/hooks';
import { remembered } from './remembered';

const inNameOrder = remembered((children: RegisterChild[], formats: Formats) => sortedByName(children, formats));

/** A class's rows for a day, by name. */
export const classRows = remembered((register: RegisterView, date: LocalDate, formats: Formats) =>
  classDay({ ...register, children: inNameOrder(register.children, formats) }, date, (childId) =>
    register.pending.has(pendingKey(childId, date, null)),
  ),
);
