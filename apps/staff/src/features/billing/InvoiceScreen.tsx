import printer from '@iconify-icons/mdi/printer-outline';
import { invoicesApi } from '@rollbook/core/billing/api';
import { invoiceHtml } from '@rollbook/core/billing/invoice-html';
import { amountOf, type Line } from '@rollbook/core/billing/lines';
import type { Invoice, InvoiceDetail, LogEntry, Wording } from '@rollbook/core/billing/schema';
import { describeFigures, factsOf } from '@rollbook/core/billing/text';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { MailPill } from '@/components/ui/MailPill';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useLanguage, useT } from '@/src/locales/language';
import { printHtml } from '@/src/services/print';
import { useApi } from '@/src/services/queries';
import { useWorkspace } from '@/src/state/workspace';
import { InvoiceActions } from './InvoiceActions';
import { StatusPill, TotalRow, useMoney, useTimeZoneOf } from './parts';

const MAIL_POLL_MS = 3000;

function LineRow({ line, currency }: { line: Line; currency: string }) {
  const money = useMoney(currency);
  const figures = describeFigures(line, currency, useLanguage());
  return (
    <ListRow
      inset
      title={line.description}
      detail={figures}
      aside={
        <Text variant="row" style={styles.value}>
          {money(amountOf(line))}
        </Text>
      }
    />
  );
}

function Sheet({ invoice }: { invoice: Invoice }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const { number, currency, paymentRef, seller } = invoice;
  const money = useMoney(currency);
  const language = useLanguage();
  const { name } = useWorkspace().institution;
  const printing = useAction();
  const print = () => printHtml({ html: invoiceHtml(invoice, name, language), name: number ?? words('draft') });
  const facts = factsOf(invoice, language);
  if (paymentRef) facts.push({ label: words('paymentRef'), value: paymentRef });
  return (
    <Card title={number ?? t('unnumbered')} aside={<StatusPill status={invoice.status} />}>
      <Column gap="xs">
        {facts.map(({ label, value }) => (
          <Row key={label} wrap style={styles.fact}>
            <Text>{label}</Text>
            <Text color="navy" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      <Column gap="xs">
        {invoice.lines.map((line, position) => (
          <LineRow key={position} line={line} currency={currency} />
        ))}
      </Column>
      <TotalRow text={money(invoice.total)} />
      {seller ? <Text variant="long">{seller}</Text> : null}
      <Button
        kind="secondary"
        icon={printer}
        label={t('print')}
        busy={printing.busy}
        onPress={() => printing.run(print)}
      />
      {printing.failure}
    </Card>
  );
}

function Before({ before, currency }: { before: Wording; currency: string }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const { date, language } = useFormats();
  const money = useMoney(currency);
  const said = [
    ...before.lines.map((line) => `${line.description}: ${describeFigures(line, currency, language)}`),
    `${words('total')}: ${money(before.total)}`,
    `${words('dueDate')}: ${date(before.dueDate)}`,
    before.payerName && `${words('payer')}: ${before.payerName}`,
  ];
  return (
    <>
      <Text variant="label">{t('before')}</Text>
      <Text variant="small">{said.filter(Boolean).join('\n')}</Text>
    </>
  );
}

function Entry({ entry, currency, timeZone }: { entry: LogEntry; currency: string; timeZone: string }) {
  const t = useT('invoices');
  const when = useFormats().instant(entry.at, 'dateTime', timeZone);
  return (
    <ListRow inset title={t(entry.kind)} detail={[when, entry.byName].filter(Boolean).join(' · ')}>
      <Row>
        <MailPill state={entry.mail} />
      </Row>
      {entry.before && <Before before={entry.before} currency={currency} />}
    </ListRow>
  );
}

function Detail({ invoice }: { invoice: InvoiceDetail }) {
  const t = useT('invoices');
  const timeZone = useTimeZoneOf(invoice);
  return (
    <>
      <Sheet invoice={invoice} />
      <InvoiceActions invoice={invoice} timeZone={timeZone} />
      {invoice.log.length > 0 && (
        <Card label={t('log')}>
          {invoice.log.map((entry) => (
            <Entry key={entry.id} entry={entry} currency={invoice.currency} timeZone={timeZone} />
          ))}
        </Card>
      )}
    </>
  );
}

export function InvoiceScreen({ id }: { id: string }) {
  const query = useApi(
    invoicesApi.get,
    { params: { id } },
    { refetchInterval: ({ state }) => Boolean(state.data?.log.some(({ mail }) => mail === 'queued')) && MAIL_POLL_MS },
  );
  return (
    <StaffScreen narrow title={useT('invoiceWords')('invoice')} parent="/invoices">
      <OfflineCallout query={query} />
      <Loaded query={query}>{(invoice) => <Detail invoice={invoice} />}</Loaded>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0 }, value: { marginLeft: 'auto' } });
