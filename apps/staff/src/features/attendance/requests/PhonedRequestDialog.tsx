import * as z from 'zod';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { phonedRequestSchema } from '@rollbook/core/attendance/requests/schema';
import { describeRequest } from '@rollbook/core/attendance/requests/text';
import { absenceRequestSchema, REASONS, type Reason, type Register } from '@rollbook/core/attendance/schema';
import { fullName, namesakesIn, sortedByName } from '@rollbook/core/children/names';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { useMemo } from 'react';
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
import { ApiError } from '@/src/services/api-error';
import { change } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';

const schema = z
  .custom<z.input<typeof phonedRequestSchema>>()
  .transform((values): z.input<typeof phonedRequestSchema> => ({ ...values, to: values.to || values.from }))
  .pipe(phonedRequestSchema);

const overlappedBy = (failure: unknown) =>
  failure instanceof ApiError ? absenceRequestSchema.safeParse(failure.body.request).data : undefined;

interface Props {
  register: Pick<Register, 'children'>;
  childId?: string;
  from?: LocalDate;
  reason?: Reason;
  onClose: () => void;
}

/** Staff record a request in a parent's name. It needs a connection, as only the server can rule out an overlap. */
export function PhonedRequestDialog({ register: { children }, childId, from, reason, onClose }: Props) {
  const t = useT('requests');
  const field = useT('requestFields');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const today = useToday(useLocation().timeZone);
  const contactsOf = (id: string | undefined) => children.find((child) => child.id === id)?.contacts ?? [];

  const form = useForm({
    schema,
    defaults: {
      childId: childId ?? '',
      parentId: contactsOf(childId)[0]?.id ?? null,
      from: from ?? today,
      to: '',
      reason,
      note: '',
      approveNow: true,
    },
    async onSubmit(body) {
      await change(requestsApi.create, { body });
      toast(t('recorded'));
      onClose();
    },
  });
  const contacts = contactsOf(useWatch({ control: form.control, name: 'childId' }));
  const overlapped = overlappedBy(form.failure);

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
              form.setValue('parentId', contactsOf(id)[0]?.id ?? null);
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
              options={contacts.map(({ id, name }) => ({ value: id, label: name }))}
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
