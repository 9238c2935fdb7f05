import * as z from 'zod';
import { attendanceFaults, type Mark, type Visit } from '@rollbook/core/attendance/schema';
import { corrected } from '@rollbook/core/attendance/visits';
import { instantAt, timeIn } from '@rollbook/core/shared/dates';
import { blankable, localTime } from '@rollbook/core/shared/fields';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { TimeField } from '@/components/ui/TimeField';
import { useT } from '@/src/locales/language';
import { serverNow } from '@/src/state/clock';
import { actOn } from './marking';
import { useRegisterStore } from './store';

const timesSchema = z.object({ arrivedAt: blankable(localTime), leftAt: blankable(localTime) });
const TIMES = ['arrivedAt', 'leftAt'] as const;

interface Props {
  name: string;
  mark: Mark;
  /** Which visit to correct. The number of visits adds one. */
  index: number;
  onClose: () => void;
}

export function TimesDialog({ name, mark, index, onClose }: Props) {
  const t = useT('register');
  const store = useRegisterStore();
  const { timeZone } = store;
  const shown = (at: string | null | undefined) => (at ? timeIn(timeZone, new Date(at)) : '');
  const [defaults] = useState(() => ({
    arrivedAt: shown(mark.visits[index]?.arrivedAt),
    leftAt: shown(mark.visits[index]?.leftAt),
  }));
  const form = useForm({
    schema: timesSchema,
    defaults,
    onSubmit(typed) {
      // Only what was changed is sent, so that a colleague's correction of the other time stays.
      const change: Partial<Visit> = {};
      for (const field of TIMES) {
        const time = typed[field];
        if ((time ?? '') !== defaults[field]) change[field] = time && instantAt(timeZone, mark.date, time);
      }
      const result = corrected(mark, index, change, mark.date, { timeZone, now: serverNow() });
      if (typeof result === 'string') return Promise.reject(attendanceFaults[result]());
      if (Object.keys(change).length > 0) actOn(store, mark.childId)?.correctVisit(index, change);
      return Promise.resolve(onClose());
    },
  });
  return (
    <FormDialog title={name} form={form} onClose={onClose}>
      {TIMES.map((time) => (
        <FormField key={time} form={form} name={time}>
          {(field) => <TimeField {...field} label={t(time)} />}
        </FormField>
      ))}
    </FormDialog>
  );
}
