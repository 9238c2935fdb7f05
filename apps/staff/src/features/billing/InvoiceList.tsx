import { allows } from '@rollbook/core/billing/rules';
import type { Invoice, InvoiceSummary } from '@rollbook/core/billing/schema';
import { formatAmount } from '@rollbook/core/shared/money';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { cardStyle } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { StatusPill, useCaption, useMoney } from './parts';

type Step = 'send' | 'pay';
type OnStep = (step: Step, invoice: Invoice) => void;

/** In a narrower window the number moves under the child's name, and the payer is left out. */
const ALL_COLUMNS_FROM = 1200;

const open = ({ id }: Invoice) => router.push(`/invoice/${id}`);

/** The one thing to do next with an invoice, if there is one. */
function NextStep({ invoice, onStep }: { invoice: Invoice; onStep: OnStep }) {
  const t = useT('invoices');
  const caption = useCaption();
  const step = (['send', 'pay'] as const).find((each) => allows(invoice.status, each));
  if (!step) return null;
  const label = t(step === 'pay' ? 'markPaid' : 'send');
  return (
    <Touch
      key={step}
      aria-label={`${label}: ${caption(invoice)}`}
      onPress={() => onStep(step, invoice)}
      style={styles.step}
    >
      <Text variant="strong" center>
        {label}
      </Text>
    </Touch>
  );
}

function useReminders() {
  const t = useT('invoices');
  return ({ remindersSent, status }: Invoice) =>
    remindersSent > 0 && allows(status, 'remind') && t('reminders', { count: remindersSent });
}

function InvoiceCard({ invoice, onStep }: { invoice: Invoice; onStep: OnStep }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const { date } = useFormats();
  const money = useMoney(invoice.currency);
  const reminders = useReminders()(invoice);
  const details = [invoice.number, t('due', { date: date(invoice.dueDate) }), reminders];
  return (
    <View style={[cardStyle, styles.card]}>
      <Touch onPress={() => open(invoice)} style={styles.opener}>
        <Row wrap spread>
          <Text variant="row">{invoice.childName ?? words('anonymized')}</Text>
          <Text variant="row">{money(invoice.total)}</Text>
        </Row>
        <Text variant="small">{details.filter(Boolean).join(' · ')}</Text>
      </Touch>
      <Row wrap spread>
        <StatusPill status={invoice.status} />
        <NextStep invoice={invoice} onStep={onStep} />
      </Row>
    </View>
  );
}

function useColumns(onStep: OnStep): TableColumn<Invoice>[] {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const { date, language } = useFormats();
  const { currency } = useWorkspace().institution;
  const reminders = useReminders();
  const roomy = useWindowDimensions().width >= ALL_COLUMNS_FROM;
  const status = (invoice: Invoice) => (
    <Column gap="xs" style={styles.status}>
      <StatusPill status={invoice.status} />
      {reminders(invoice) && <Text variant="small">{reminders(invoice)}</Text>}
    </Column>
  );
  const child = ({ childName }: Invoice) => childName ?? words('anonymized');
  const childAndNumber = (invoice: Invoice) => (
    <>
      <Text variant="strong">{child(invoice)}</Text>
      {invoice.number && <Text variant="small">{invoice.number}</Text>}
    </>
  );
  const who: TableColumn<Invoice>[] = roomy
    ? [
        { title: words('number'), cell: ({ number }) => number ?? '–' },
        { title: words('child'), share: 1.8, main: true, cell: child },
        { title: words('payer'), share: 1.6, cell: ({ payerName }) => payerName ?? '–' },
      ]
    : [{ title: words('child'), main: true, cell: childAndNumber }];
  return [
    ...who,
    { title: t('dueColumn'), width: 116, cell: ({ dueDate }) => date(dueDate) },
    { title: t('totalIn', { currency }), width: 112, end: true, cell: ({ total }) => formatAmount(total, language) },
    { title: words('status'), width: roomy ? 164 : 128, cell: status },
    { title: '', width: 132, end: true, cell: (invoice) => <NextStep invoice={invoice} onStep={onStep} /> },
  ];
}

/** It stands above the rows, since they load as the manager scrolls and a last row might never be reached. */
function Totals({ summary: { count, total, unpaid } }: { summary: InvoiceSummary }) {
  const t = useT('invoices');
  const label = useT('invoiceWords')('total');
  const money = useMoney();
  return (
    <Row wrap spread role="status" style={styles.totals}>
      <Text>{`${t('count', { count })} · ${t('unpaid', { amount: money(unpaid) })}`}</Text>
      <Text variant="strong">{`${label} ${money(total)}`}</Text>
    </Row>
  );
}

interface Props extends Pick<ComponentProps<typeof PagedList<Invoice>>, 'query' | 'empty'> {
  header: ReactNode;
  summary: InvoiceSummary | undefined;
  onStep: OnStep;
}

export function InvoiceList({ header, summary, onStep, ...list }: Props) {
  const label = useT('invoiceWords')('invoices');
  return (
    <PagedList
      {...list}
      header={
        <>
          {header}
          {summary && summary.count > 0 && <Totals summary={summary} />}
        </>
      }
      table={{ label, columns: useColumns(onStep), onPress: open }}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} onStep={onStep} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: 14, borderRadius: radii.row },
  opener: { minHeight: sizes.touch, justifyContent: 'center', gap: 2 },
  status: { alignItems: 'flex-start', maxWidth: '100%' },
  step: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.rim,
    borderRadius: radii.control,
  },
  totals: {
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
