import { invoicesApi } from '@rollbook/core/billing/api';
import type { DraftsToSend, Invoice, InvoiceSummary } from '@rollbook/core/billing/schema';
import { toast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useFaultText, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { refetch } from '@/src/services/queries';
import { useCaption, useMoney } from './parts';

/** Sends drafts from the list, after a question that says what will go out. Render `question`. */
export function useSending() {
  const t = useT('invoices');
  const faultText = useFaultText();
  const money = useMoney();
  const caption = useCaption();
  const { run, busy } = useAction();
  const [confirm, question] = useConfirm();

  // A toast tells of a failure too, since the row may be far below the top of the list.
  async function ask(title: string, text: string, send: () => Promise<string>) {
    if (await confirm({ title, text, action: t('send') }))
      run(() =>
        send()
          .then(toast, (error: unknown) => toast(faultText(error)))
          .finally(() => refetch()),
      );
  }

  const sendOne = (invoice: Invoice) =>
    void ask(t('sendDrafts', { count: 1 }), caption(invoice), async () =>
      caption(await request(invoicesApi.send, { params: { id: invoice.id } })),
    );

  const sendAll = ({ count, total, through }: InvoiceSummary['drafts'], filter: Omit<DraftsToSend, 'through'>) =>
    void ask(t('sendDrafts', { count }), t('sendDraftsText', { amount: money(total) }), async () => {
      const { sent } = await request(invoicesApi.sendDrafts, { body: { ...filter, through } });
      return t('draftsSent', { number: sent });
    });

  return { sendOne, sendAll, busy, question };
}
