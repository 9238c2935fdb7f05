import { billingDayFrom, monthKey } from '@rollbook/core/billing/rules';
import { DEFAULT_DAYS_UNTIL_DUE, newPlanSchema, type Plan } from '@rollbook/core/billing/schema';
import { monthOf } from '@rollbook/core/shared/dates';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { FormField, FormText } from '@/components/forms/FormField';
import type { Form } from '@/components/forms/useForm';
import { Checkbox } from '@/components/ui/Checkbox';
import { Select } from '@/components/ui/Select';
import { useFormats, useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { typedLines } from './charges';

type Terms = Pick<z.input<typeof newPlanSchema>, 'dayOfMonth' | 'daysUntilDue' | 'autoSend' | 'firstMonth'>;

const MONTHS_OFFERED = 13;

/** What the forms for new plans and for a stored one both start from. */
export const planDefaults = (plan?: Plan) => ({
  parentId: plan?.parentId ?? null,
  lines: typedLines(plan?.lines),
  dayOfMonth: String(plan?.dayOfMonth ?? ''),
  daysUntilDue: String(plan?.daysUntilDue ?? DEFAULT_DAYS_UNTIL_DUE),
  autoSend: plan?.autoSend ?? false,
  firstMonth: plan?.firstMonth ?? null,
});

/** Until a month is chosen, it shows the one in which the plan's day comes next. */
function FirstMonth({ form }: { form: Form<Terms> }) {
  const t = useT('billingPlans');
  const { date } = useFormats();
  const today = useToday(useLocation().timeZone);
  const [typedDay, chosen] = useWatch({ control: form.control, name: ['dayOfMonth', 'firstMonth'] });
  const dayOfMonth = newPlanSchema.shape.dayOfMonth.safeParse(typedDay).data;
  const next = dayOfMonth ? billingDayFrom({ dayOfMonth, billedMonth: null }, today) : undefined;
  const month = chosen ?? (next && monthKey(next));
  const billsAtOnce = month === monthKey(today) && next && (next === today || monthKey(next) > month);
  const options = Array.from({ length: MONTHS_OFFERED }, (_, offset) => monthOf(today, offset).from).map((first) => ({
    value: monthKey(first),
    label: date(first, 'month'),
  }));
  return (
    <FormField form={form} name="firstMonth">
      {(field) => (
        <Select
          {...field}
          label={t('firstMonth')}
          hint={billsAtOnce ? t('billsAtOnce') : undefined}
          options={options}
          value={month}
        />
      )}
    </FormField>
  );
}

/** When a plan bills, and how. A plan that has begun has no first month to choose. */
export function PlanTerms<Values extends Terms>({ form: wider, begun }: { form: Form<Values>; begun?: boolean }) {
  const t = useT('billingPlans');
  // react-hook-form's types cannot see that a form with more fields has these too.
  const form = wider as unknown as Form<Terms>;
  return (
    <>
      <FormText form={form} name="dayOfMonth" label={t('dayOfMonth')} hint={t('dayHint')} inputMode="numeric" />
      {!begun && <FirstMonth form={form} />}
      <FormText form={form} name="daysUntilDue" label={t('daysUntilDue')} inputMode="numeric" />
      <FormField form={form} name="autoSend">
        {({ value = false, onChange }) => (
          <Checkbox label={t('autoSend')} detail={t('autoSendHint')} value={value} onChange={onChange} />
        )}
      </FormField>
    </>
  );
}
