import { billingSettingsApi, invoicesApi } from '@rollbook/core/billing/api';
import { DEFAULT_DAYS_UNTIL_DUE, newInvoiceSchema, type Invoice } from '@rollbook/core/billing/schema';
import { addDays } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { FormActions } from '@/components/forms/FormActions';
import { FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DatePicker';
import { LoadState } from '@/components/ui/Loaded';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { Text } from '@/components/ui/Text';
import { NeedsClass } from '@/src/features/classes/NeedsClass';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { change, useApi, useFresh } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { BLANK_LINE, chargesOf } from './charges';
import { FamilyFields } from './FamilyFields';
import { LineFields, LiveTotal } from './LineFields';

function NextNumber() {
  const t = useT('invoices');
  const { data } = useApi(billingSettingsApi.get);
  return data && <Text variant="small">{t('numberAtSend', { number: data.nextNumber })}</Text>;
}

function InvoiceForm({ invoice }: { invoice?: Invoice }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const today = useToday(useLocation().timeZone);
  const [id] = useState(() => invoice?.id ?? uuid());
  const issued = invoice?.number ? invoice : undefined;
  const form = useForm({
    schema: newInvoiceSchema,
    defaults: {
      childId: invoice?.childId ?? '',
      parentId: invoice?.parentId ?? null,
      lines: invoice?.lines ?? [BLANK_LINE],
      dueDate: invoice?.dueDate ?? addDays(today, DEFAULT_DAYS_UNTIL_DUE),
    },
    async onSubmit(body) {
      if (invoice) {
        await change(invoicesApi.update, { params: { id }, body });
        return goBack(`/invoice/${id}`);
      }
      await change(invoicesApi.create, { body: { ...body, id } });
      router.replace(`/invoice/${id}`);
    },
  });
  const charges = chargesOf(form);
  return (
    <>
      <OfflineCallout />
      <Card>
        {issued && <Callout text={t('correctionAbout')} />}
        <FamilyFields form={charges} childName={issued?.childName} issued={issued} />
        <FormField form={form} name="dueDate">
          {(field) => <DateField {...field} label={words('dueDate')} today={today} />}
        </FormField>
      </Card>
      <LineFields form={charges} />
      <Card>
        <LiveTotal form={charges} />
        {!issued && <NextNumber />}
        <FormActions form={form} label={issued ? undefined : t('saveDraft')} />
      </Card>
    </>
  );
}

export function NewInvoiceScreen() {
  return (
    <StaffScreen narrow title={useT('invoices')('add')} parent="/invoices">
      <NeedsClass>
        <InvoiceForm />
      </NeedsClass>
    </StaffScreen>
  );
}

export function EditInvoiceScreen({ id }: { id: string }) {
  const query = useFresh(useApi(invoicesApi.get, { params: { id } }));
  return (
    <StaffScreen narrow title={useT('invoices')('edit')} parent="/invoices">
      {query.data ? <InvoiceForm invoice={query.data} /> : <LoadState query={query} />}
    </StaffScreen>
  );
}
