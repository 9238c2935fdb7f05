import { invoicesApi } from '@rollbook/core/billing/api';
import { allows, remindAgainAt } from '@rollbook/core/billing/rules';
import type { InvoiceDetail } from '@rollbook/core/billing/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useFormats, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { refetch } from '@/src/services/queries';
import { serverNow } from '@/src/state/clock';
import { PaymentDialog } from './PaymentDialog';
import { SendingHold } from './SendingHold';

export function InvoiceActions({ invoice, timeZone }: { invoice: InvoiceDetail; timeZone: string }) {
  const t = useT('invoices');
  const edit = useT('common')('edit');
  const formats = useFormats();
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  const [paying, setPaying] = useState(false);
  const { id, status, cannotMail, payerRemoved } = invoice;
  if (!allows(status, 'void')) return failure;

  const again = remindAgainAt(invoice.lastManualAt, serverNow());
  // The buttons rest until the new status shows, also after a refusal because a colleague was first.
  const take = (step: 'send' | 'remind' | 'void') =>
    run(() => request(invoicesApi[step], { params: { id } }).finally(() => refetch()));
  const askToVoid = async () =>
    (await confirm({ title: t('voidTitle'), text: t('voidText'), action: t('void'), danger: true })) && take('void');

  return (
    <Card>
      {status === 'draft' && <SendingHold />}
      {payerRemoved ? (
        <Callout text={t('payerRemoved')} />
      ) : (
        cannotMail && <Callout tone="neutral" text={t(cannotMail)} />
      )}
      {allows(status, 'send') && <Button kind="main" label={t('send')} busy={busy} onPress={() => take('send')} />}
      {allows(status, 'pay') && (
        <Button kind="main" label={t('markPaid')} disabled={busy} onPress={() => setPaying(true)} />
      )}
      <Row wrap>
        {allows(status, 'remind') && !payerRemoved && (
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
      {paying && <PaymentDialog invoice={invoice} onClose={() => setPaying(false)} />}
    </Card>
  );
}
