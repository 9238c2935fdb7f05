import cog from '@iconify-icons/mdi/cog-outline';
import plus from '@iconify-icons/mdi/plus';
import receipt from '@iconify-icons/mdi/receipt-text-outline';
import { useIsFocused } from '@react-navigation/native';
import { invoicesApi } from '@rollbook/core/billing/api';
import { INVOICE_STATUSES, MAX_SEARCH_LENGTH, type Invoice } from '@rollbook/core/billing/schema';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { useApi, usePagedApi } from '@/src/services/queries';
import { useLocation } from '@/src/state/workspace';
import { CsvDialog } from './CsvDialog';
import { InvoiceList } from './InvoiceList';
import { PaymentDialog } from './PaymentDialog';
import { SendingHold } from './SendingHold';
import { SettingsDialog } from './SettingsDialog';
import { useSending } from './useSending';

const TYPING_PAUSE_MS = 250;

/** The text as it stood at the last pause in typing. */
function useSettled(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function InvoicesScreen() {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const common = useT('common');
  const plans = useT('billingPlans')('plans');
  const narrow = !useWide();
  const [status, setStatus] = useAddressState('status', z.enum(INVOICE_STATUSES));
  const [typed, setTyped] = useAddressState('search', z.string().max(MAX_SEARCH_LENGTH), '');
  const [dialog, setDialog] = useState<'settings' | 'csv'>();
  const [paying, setPaying] = useState<Invoice>();
  const sending = useSending();

  const search = useSettled(typed.trim()) || undefined;
  const listed = { locationId: useLocation().id, search };
  // A tab stays mounted, so each return to it has to ask again: a day may have passed.
  const whileShown = { enabled: useIsFocused() };
  const query = usePagedApi(invoicesApi.list, { query: { ...listed, status } }, whileShown);
  const { data: summary } = useApi(invoicesApi.summary, { query: { ...listed, status } }, whileShown);
  const drafts = summary?.drafts;
  const isFiltered = Boolean(status ?? search);
  const hasNone = query.data?.length === 0 && !isFiltered;

  const add = (
    <Button grow={narrow && !hasNone} icon={plus} label={t('add')} onPress={() => router.push('/invoice/new')} />
  );
  const filters = (
    <ChipStrip>
      {[undefined, ...INVOICE_STATUSES].map((each) => (
        <Chip
          key={each ?? ''}
          label={each ? words(each) : common('all')}
          selected={each === status}
          onPress={() => setStatus(each)}
        />
      ))}
    </ChipStrip>
  );
  const links = [
    { label: plans, onPress: () => router.push('/plan') },
    { label: t('saveCsv'), onPress: () => setDialog('csv') },
  ];
  const header = (
    <>
      <SendingHold />
      <Row wrap>
        <View style={styles.search}>
          <TextField
            hideLabel
            label={t('search')}
            placeholder={t('search')}
            inputMode="search"
            autoCorrect={false}
            maxLength={MAX_SEARCH_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        {!hasNone && add}
        {drafts && drafts.count > 0 && (
          <Button
            grow={narrow}
            kind="secondary"
            label={t('sendDrafts', { count: drafts.count })}
            busy={sending.busy}
            onPress={() => sending.sendAll(drafts, listed)}
          />
        )}
        {!narrow && links.map((link) => <Button key={link.label} kind="secondary" {...link} />)}
      </Row>
      {narrow && (
        <ChipStrip>
          {links.map((link) => (
            <Chip key={link.label} {...link} />
          ))}
        </ChipStrip>
      )}
      <OfflineCallout query={query} />
    </>
  );

  return (
    <StaffScreen
      scroll={false}
      title={words('invoices')}
      tabs={filters}
      action={<IconButton on="gold" icon={cog} label={t('settings')} onPress={() => setDialog('settings')} />}
    >
      <InvoiceList
        query={query}
        summary={summary}
        header={header}
        onStep={(step, invoice) => (step === 'pay' ? setPaying : sending.sendOne)(invoice)}
        empty={
          <EmptyState icon={receipt} text={search ? common('noMatches') : t(status ? 'noneWithStatus' : 'empty')}>
            {hasNone && add}
          </EmptyState>
        }
      />
      {dialog === 'settings' && <SettingsDialog onClose={() => setDialog(undefined)} />}
      {dialog === 'csv' && <CsvDialog onClose={() => setDialog(undefined)} />}
      {paying && <PaymentDialog invoice={paying} onClose={() => setPaying(undefined)} />}
      {sending.question}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexShrink: 1, flexBasis: 260 } });
