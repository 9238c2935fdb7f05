import { childrenApi } from '@rollbook/core/children/api';
import { bookingSchema } from '@rollbook/core/children/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Column } from '@/components/layout/Flex';
import { Checkbox } from '@/components/ui/Checkbox';
import { DateField } from '@/components/ui/DatePicker';
import type { FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { WeekdayChoices } from '@/src/features/institution/WeekdayChoices';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { ChosenChildren, type Chosen } from './ChosenChildren';

interface FieldValue extends Pick<FieldProps, 'error' | 'hint' | 'hideLabel'> {
  /** Null is every open day. */
  value: number[] | null | undefined;
  onChange: (weekdays: number[] | null) => void;
}

export function BookedDaysField({ value, onChange, ...field }: FieldValue) {
  const t = useT('children');
  return (
    <Column gap="xs">
      <WeekdayChoices
        {...field}
        label={t('bookedDays')}
        value={value ?? []}
        onChange={(days) => onChange(days.length > 0 ? days.sort() : null)}
      />
      <Checkbox label={t('everyOpenDay')} value={!value} onChange={(every) => onChange(every ? null : [])} />
    </Column>
  );
}

interface Props {
  who: Chosen;
  today: LocalDate;
  onBooked: () => void;
  onClose: () => void;
}

export function BookingDialog({ who, today, onBooked, onClose }: Props) {
  const t = useT('children');
  const tCommon = useT('common');
  const form = useForm({
    schema: bookingSchema,
    defaults: { childIds: who.map((child) => child.id), bookedDays: [], from: today },
    async onSubmit(body) {
      await change(childrenApi.book, { body });
      toast(tCommon('saved'));
      onBooked();
      onClose();
    },
  });
  return (
    <FormDialog title={t('bookedDays')} form={form} onClose={onClose}>
      <ChosenChildren who={who} />
      <FormField form={form} name="bookedDays">
        {(field) => <BookedDaysField {...field} hideLabel />}
      </FormField>
      <FormField form={form} name="from">
        {(field) => <DateField {...field} label={t('bookFrom')} today={today} />}
      </FormField>
      <Text variant="small">{t('bookAbout')}</Text>
    </FormDialog>
  );
}
