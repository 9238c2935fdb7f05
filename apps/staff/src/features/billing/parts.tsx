import type { InvoiceStatus } from '@rollbook/core/billing/schema';
import { invoiceWords, STATUS_TONES } from '@rollbook/core/billing/text';
import { formatMoney } from '@rollbook/core/shared/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import type { Loadable } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFaultText, useLanguage, useT } from '@/src/locales/language';
import { useOnline } from '@/src/state/connection';
import { useWorkspace } from '@/src/state/workspace';

/** Formats an amount, in the institution's currency unless an invoice has its own. */
export function useMoney(own?: string) {
  const language = useLanguage();
  const { currency } = useWorkspace().institution;
  return (amount: string) => formatMoney(amount, own ?? currency, language);
}

export function StatusPill({ status }: { status: InvoiceStatus }) {
  return <Pill label={useT(invoiceWords)(status)} tone={STATUS_TONES[status]} />;
}

/** The right end of a list's row. */
export function Amount({ text, children }: { text: string; children: ReactNode }) {
  return (
    <Column gap="xs" style={styles.amount}>
      <Text variant="row">{text}</Text>
      {children}
    </Column>
  );
}

export function TotalRow({ text }: { text: string }) {
  return (
    <Row wrap spread role="status">
      <Text variant="heading">{useT(invoiceWords)('total')}</Text>
      <Text variant="title">{text}</Text>
    </Row>
  );
}

/** Says so as soon as the connection drops. A query that failed says so itself. */
export function OfflineNotice({ query }: { query?: Loadable<unknown> }) {
  const faultText = useFaultText();
  return useOnline() || query?.error ? null : <Notice text={faultText('offline')} />;
}

/** A form waits for a fresh copy: one kept from an earlier visit would save old details over newer ones. */
export function useFresh<Data>(query: Loadable<Data> & { dataUpdatedAt: number }): Loadable<Data> {
  const [keptAt] = useState(query.dataUpdatedAt);
  return { ...query, data: query.dataUpdatedAt === keptAt ? undefined : query.data };
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end', marginLeft: 'auto' } });
