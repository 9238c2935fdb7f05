import { invoicesApi, LARGEST_PAGE } from '@rollbook/core/billing/api';
import type { Invoice } from '@rollbook/core/billing/schema';
import { monthOf, type DateRange } from '@rollbook/core/shared/dates';
import { localDate, rangeOfAtMost } from '@rollbook/core/shared/fields';
import { useState } from 'react';
import * as z from 'zod';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Callout } from '@/components/ui/Callout';
import { DateField } from '@/components/ui/DatePicker';
import { Text } from '@/components/ui/Text';
import { useLanguage, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { saveTextFile } from '@/src/services/save-file';
import { useToday } from '@/src/state/clock';
import { useLocation, useWorkspace } from '@/src/state/workspace';

const LONGEST_PERIOD_DAYS = 732;
const periodSchema = z.object({ from: localDate, to: localDate }).superRefine(rangeOfAtMost(LONGEST_PERIOD_DAYS));

/** In the order of their numbers. */
async function issuedIn(period: DateRange) {
  const invoices: Invoice[] = [];
  let cursor: string | undefined;
  do {
    const page = await request(invoicesApi.list, { query: { ...period, cursor, limit: LARGEST_PAGE } });
    invoices.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return invoices.reverse();
}

export function CsvDialog({ onClose }: { onClose: () => void }) {
  const t = useT('invoices');
  const common = useT('common');
  const title = useT('invoiceWords')('invoices');
  const language = useLanguage();
  const { locations } = useWorkspace();
  const today = useToday(useLocation().timeZone);
  const [empty, setEmpty] = useState(false);
  const form = useForm({
    schema: periodSchema,
    defaults: { from: monthOf(today).from, to: today },
    async onSubmit(period) {
      const [invoices, { invoicesCsv }] = await Promise.all([issuedIn(period), import('@rollbook/core/billing/csv')]);
      setEmpty(invoices.length === 0);
      if (invoices.length === 0) return;
      const name = `${title} ${period.from} ${period.to}.csv`;
      await saveTextFile({ name, mimeType: 'text/csv', text: invoicesCsv(invoices, locations, language) });
      onClose();
    },
  });
  return (
    <FormDialog title={t('saveCsv')} submitLabel={t('saveCsv')} form={form} onClose={onClose}>
      <Text variant="long">{t('csvText')}</Text>
      {(['from', 'to'] as const).map((end) => (
        <FormField key={end} form={form} name={end}>
          {(field) => <DateField {...field} label={common(end)} today={today} />}
        </FormField>
      ))}
      {empty && <Callout text={t('noneInPeriod')} />}
    </FormDialog>
  );
}
