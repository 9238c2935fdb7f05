import { invoicesApi } from '@rollbook/core/billing/api';
import { paymentSchema, type Invoice } from '@rollbook/core/billing/schema';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DatePicker';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useCaption, useTimeZoneOf } from './parts';

export function PaymentDialog({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const reference = useT('common')('optional', { label: words('paymentRef') });
  const today = useToday(useTimeZoneOf(invoice));
  const caption = useCaption();
  const form = useForm({
    schema: paymentSchema,
    defaults: { paidOn: today, paymentRef: '' },
    async onSubmit(body) {
      await change(invoicesApi.pay, { params: { id: invoice.id }, body });
      onClose();
    },
  });
  return (
    <FormDialog title={t('markPaid')} submitLabel={t('markPaid')} form={form} onClose={onClose}>
      <Text variant="row">{caption(invoice)}</Text>
      <Text variant="long">{t('paidText')}</Text>
      <FormField form={form} name="paidOn">
        {(field) => <DateField {...field} label={words('paidOn')} today={today} />}
      </FormField>
      <FormText form={form} name="paymentRef" label={reference} autoCorrect={false} />
    </FormDialog>
  );
}
