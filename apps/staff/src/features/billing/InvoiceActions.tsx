import { invoicesApi } from '@rollbook/core/billing/api';
import { allows, remindAgainAt } from '@rollbook/core/billing/rules';
import { paymentSchema, type InvoiceDetail } from '@rollbook/core/billing/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DatePicker';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useFormats, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { change, refetch } from '@/src/services/queries';
import { serverNow, useToday } from '@/src/state/clock';

function PaymentDialog({ id, timeZone, onClose }: { id: string; timeZone: string; onClose: () => void }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const reference = useT('common')('optional', { label: t('paymentRef') });
  const today = useToday(timeZone);
  const form = useForm({
    schema: paymentSchema,
    defaults: { paidOn: today, paymentRef: '' },
    async onSubmit(body) {
      await change(invoicesApi.pay, { params: { id }, body });
      onClose();
    },
  });
  return (
    <FormDialog title={t('markPaid')} submitLabel={t('markPaid')} form={form} onClose={onClose}>
      <Text variant="long">{t('paidText')}</Text>
      <FormField form={form} name="paidOn">
        {(field) => <DateField {...field} label={words('paidOn')} today={today} />}
      </FormField>
      <FormText form={form} name="paymentRef" label={reference} autoCorrect={false} />
    </FormDialog>
  );
}

export function InvoiceActions({ invoice, timeZone }: { invoice: InvoiceDetail; timeZone: string }) {
  const t = useT('invoices');
  const edit = useT('common')('edit');
  const formats = useFormats();
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  const [paying, setPaying] = useState(false);
  const { id, status, cannotMail } = invoice;
  if (!allows(status, 'void')) return failure;

  const again = remindAgainAt(invoice.lastManualAt, serverNow());
  // The buttons rest until the new status shows, also after a refusal because a colleague was first.
  const take = (step: 'send' | 'remind' | 'void') =>
    run(() => request(invoicesApi[step], { params: { id } }).finally(() => refetch()));
  const askToVoid = async () =>
    (await confirm({ title: t('voidTitle'), text: t('voidText'), action: t('void'), danger: true })) && take('void');

  return (
    <Card>
      {cannotMail && <Callout tone="neutral" text={t(cannotMail)} />}
      {allows(status, 'send') && <Button kind="main" label={t('send')} busy={busy} onPress={() => take('send')} />}
      {allows(status, 'pay') && (
        <Button kind="main" label={t('markPaid')} disabled={busy} onPress={() => setPaying(true)} />
      )}
      <Row wrap>
        {allows(status, 'remind') && (
          <Button grow label={t('remind')} disabled={busy || again !== null} onPress={() => take('remind')} />
        )}
        {invoice.childId && (
          <Button
            grow
            kind="secondary"
            label={edit}
            disabled={busy}
            onPress={() => router.push(`/invoice/${id}/edit`)}
          />
        )}
        <Button grow kind="danger" label={t('void')} disabled={busy} onPress={() => void askToVoid()} />
      </Row>
      {again && <Text variant="small">{t('remindAgain', { time: formats.instant(again, 'dateTime', timeZone) })}</Text>}
      {failure}
      {question}
      {paying && <PaymentDialog id={id} timeZone={timeZone} onClose={() => setPaying(false)} />}
    </Card>
  );
}
