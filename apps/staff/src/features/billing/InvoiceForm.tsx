import { billingSettingsApi, invoicesApi } from '@rollbook/core/billing/api';
import { typedLinesSchema } from '@rollbook/core/billing/lines';
import { allows } from '@rollbook/core/billing/rules';
import { DEFAULT_DAYS_UNTIL_DUE, newInvoiceSchema, type Invoice } from '@rollbook/core/billing/schema';
import { addDays } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormActions } from '@/components/forms/FormActions';
import { FormField } from '@/components/forms/FormField';
import { useForm, useNewId } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DatePicker';
import { LoadState } from '@/components/ui/Loaded';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { Text } from '@/components/ui/Text';
import { NeedsClass } from '@/src/features/classes/NeedsClass';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFaultText, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { change, refetch, useApi, useFresh } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { chargesOf, typedLines } from './charges';
import { ChildPicker } from './ChildPicker';
import { LineFields, LiveTotal } from './LineFields';
import { FixedChild } from './parts';
import { PayerField } from './PayerField';

const invoiceForm = newInvoiceSchema.omit({ daysUntilDue: true }).extend({ lines: typedLinesSchema });

function NextNumber() {
  const t = useT('invoices');
  const { data } = useApi(billingSettingsApi.get);
  return data && <Text variant="small">{t('numberAtSend', { number: data.nextNumber })}</Text>;
}

function InvoiceForm({ invoice }: { invoice?: Invoice }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const today = useToday(useLocation().timeZone);
  const newId = useNewId();
  const id = invoice?.id ?? newId;
  const issued = invoice?.number ? invoice : undefined;
  const form = useForm({
    schema: invoiceForm,
    defaults: {
      childId: invoice?.childId ?? '',
      parentId: invoice?.parentId ?? null,
      lines: typedLines(invoice?.lines),
      dueDate: invoice?.dueDate ?? addDays(today, DEFAULT_DAYS_UNTIL_DUE),
    },
    async onSubmit(body, seen) {
      if (invoice) {
        // If the draft was sent meanwhile, fetching it again turns this form into a correction, with the typing kept.
        await request(invoicesApi.update, { params: { id }, body: { ...body, seen, asDraft: !issued } }).finally(
          () => void refetch(),
        );
        return goBack(`/invoice/${id}`);
      }
      // A date that nobody chose must not make a draft overdue the moment that it is sent.
      const daysUntilDue = body.dueDate === seen?.dueDate ? DEFAULT_DAYS_UNTIL_DUE : undefined;
      await change(invoicesApi.create, { body: { ...body, id, daysUntilDue } });
      router.replace(`/invoice/${id}`);
    },
  });
  const charges = chargesOf(form);
  const childId = useWatch({ control: form.control, name: 'childId' });
  const dueHint = invoice?.daysUntilDue === null ? undefined : t('dueFromSend');
  return (
    <>
      <OfflineCallout />
      <Card>
        {issued && <Callout text={t('correctionAbout')} />}
        <FormField form={form} name="childId">
          {(field) =>
            issued ? (
              <FixedChild name={issued.childName ?? words('anonymized')} error={field.error} />
            ) : (
              <ChildPicker
                {...field}
                onChange={(chosen) => {
                  if (chosen !== field.value) form.setValue('parentId', null);
                  field.onChange(chosen);
                }}
              />
            )
          }
        </FormField>
        {childId !== '' && <PayerField form={charges} childId={childId} issued={issued} />}
        <FormField form={form} name="dueDate">
          {(field) => <DateField {...field} label={words('dueDate')} hint={dueHint} today={today} />}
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

/** An invoice that becomes locked while its form is open keeps the form, so that the typing stays on screen. */
function Editor({ invoice }: { invoice: Invoice }) {
  const t = useT('invoices');
  const faultText = useFaultText();
  const [{ id, status, childId }] = useState(invoice);
  if (allows(status, 'edit') && childId) return <InvoiceForm invoice={invoice} />;
  const reason = status === 'paid' ? 'invoiceIsPaid' : status === 'void' ? 'invoiceIsVoid' : 'notFound';
  return (
    <Callout tone="neutral" text={faultText(reason)}>
      <Button label={t('open')} onPress={() => router.replace(`/invoice/${id}`)} />
    </Callout>
  );
}

export function EditInvoiceScreen({ id }: { id: string }) {
  const query = useFresh(useApi(invoicesApi.get, { params: { id } }));
  return (
    <StaffScreen narrow title={useT('invoices')('edit')} parent="/invoices">
      {query.data ? <Editor invoice={query.data} /> : <LoadState query={query} />}
    </StaffScreen>
  );
}
