import * as z from 'zod';
import { isEnrolled } from '@rollbook/core/attendance/records';
import { phonedRequestSchema } from '@rollbook/core/attendance/requests/schema';
import { describeRequest } from '@rollbook/core/attendance/requests/text';
import {
  attendanceFaults,
  REASONS,
  type AbsenceRequest,
  type Reason,
  type Register,
} from '@rollbook/core/attendance/schema';
import { fullName, namesakesIn, sortedByName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DatePicker';
import { Callout } from '@/components/ui/Callout';
import { Select } from '@/components/ui/Select';
import { toast } from '@/components/ui/Toast';
import { useFormats, useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { submitEdit } from '../sync/hooks';
import { checkNewRequest } from './checks';

const schema = z
  .custom<z.input<typeof phonedRequestSchema>>()
  .transform((values): z.input<typeof phonedRequestSchema> => ({ ...values, to: values.to || values.from }))
  .pipe(phonedRequestSchema);

/** The classes' own children, each once. A child who moves is in two registers, and counts with today's class. */
function childrenOf(registers: readonly Register[], today: LocalDate) {
  const all = registers.flatMap(({ classId, children }) =>
    children.filter((child) => !child.guestFrom).map((child) => ({ ...child, classId })),
  );
  const enrolled = all.filter((child) => isEnrolled(child, today));
  return [...new Map([...all, ...enrolled].map((child) => [child.id, child])).values()];
}

interface Props {
  /** One class, or all those of a location. */
  register: Register | Register[];
  childId?: string;
  from?: LocalDate;
  reason?: Reason;
  onClose: () => void;
}

/** Staff record a request in a contact's name or in nobody's. It goes through the queue, so it works offline. */
export function PhonedRequestDialog({ register, childId, from, reason, onClose }: Props) {
  const t = useT('requests');
  const field = useT('requestFields');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const today = useToday(useLocation().timeZone);
  const registers = useMemo(() => [register].flat(), [register]);
  const children = useMemo(() => childrenOf(registers, today), [registers, today]);
  const childWith = (id: string) => children.find((child) => child.id === id);
  const [overlapped, setOverlapped] = useState<AbsenceRequest>();

  const form = useForm({
    schema,
    defaults: {
      childId: childId ?? '',
      parentId: null,
      from: from ?? today,
      to: '',
      reason,
      note: '',
      approveNow: true,
    },
    async onSubmit(asked) {
      const classId = childWith(asked.childId)?.classId;
      if (!classId) throw attendanceFaults.notEnrolled();
      const other = checkNewRequest(asked, registers, today);
      setOverlapped(other);
      if (other) throw attendanceFaults.requestOverlaps();
      await submitEdit({ ...asked, kind: 'ask', classId });
      toast(t('recorded'));
      onClose();
    },
  });
  const contacts = childWith(useWatch({ control: form.control, name: 'childId' }))?.contacts ?? [];

  const options = useMemo(() => {
    const namesakes = namesakesIn(children);
    return sortedByName(children, formats).map((child) => {
      const name = fullName(child);
      return { value: child.id, label: namesakes.has(child.id) ? `${name} (${formats.date(child.birthDate)})` : name };
    });
  }, [children, formats]);

  return (
    <FormDialog title={t('phoned')} form={form} onClose={onClose}>
      <FormField form={form} name="childId">
        {({ onChange, ...control }) => (
          <Select
            {...control}
            label={t('child')}
            options={options}
            onChange={(id) => {
              onChange(id);
              form.setValue('parentId', null);
            }}
          />
        )}
      </FormField>
      {contacts.length > 0 && (
        <FormField form={form} name="parentId">
          {(control) => (
            <Choice
              {...control}
              label={t('whoAsked')}
              options={[
                { value: null, label: t('nobodyAsked') },
                ...contacts.map(({ id, name }) => ({ value: id, label: name })),
              ]}
            />
          )}
        </FormField>
      )}
      <FormField form={form} name="reason">
        {(control) => (
          <Choice
            {...control}
            label={field('reason')}
            options={REASONS.map((value) => ({ value, label: words(value) }))}
          />
        )}
      </FormField>
      <FormField form={form} name="from">
        {(control) => <DateField {...control} label={field('from')} today={today} />}
      </FormField>
      <FormField form={form} name="to">
        {(control) => <DateField {...control} label={field('to')} hint={field('toHint')} today={today} />}
      </FormField>
      {overlapped && (
        <Callout text={`${words(overlapped.approval)}: ${describeRequest(overlapped, formats.language, today)}`} />
      )}
      <FormText form={form} name="note" label={field('note')} />
      <FormField form={form} name="approveNow">
        {({ value, onChange }) => <Checkbox label={t('approveNow')} value={value ?? false} onChange={onChange} />}
      </FormField>
    </FormDialog>
  );
}
