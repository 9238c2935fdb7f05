import calendarSync from '@iconify-icons/mdi/calendar-sync-outline';
import cog from '@iconify-icons/mdi/cog-outline';
import plus from '@iconify-icons/mdi/plus';
import receipt from '@iconify-icons/mdi/receipt-text-outline';
import { useIsFocused } from '@react-navigation/native';
import { invoicesApi } from '@rollbook/core/billing/api';
import { allows } from '@rollbook/core/billing/rules';
import { INVOICE_STATUSES, type Invoice, type InvoiceStatus } from '@rollbook/core/billing/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { usePagedApi } from '@/src/services/queries';
import { useLocation } from '@/src/state/workspace';
import { Amount, StatusPill, useMoney } from './parts';
import { SettingsDialog } from './SettingsDialog';

function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const formats = useFormats();
  const money = useMoney(invoice.currency);
  const { id, number, status, dueDate, remindersSent } = invoice;
  return (
    <ListRow
      title={invoice.childName ?? words('anonymized')}
      detail={number ?? undefined}
      aside={
        <Amount text={money(invoice.total)}>
          <StatusPill status={status} />
        </Amount>
      }
      onPress={() => router.push(`/invoice/${id}`)}
    >
      <Text variant="small">{t('due', { date: formats.date(dueDate) })}</Text>
      {remindersSent > 0 && allows(status, 'remind') && (
        <Text variant="small">{t('reminders', { count: remindersSent })}</Text>
      )}
    </ListRow>
  );
}

export function InvoicesScreen() {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const all = useT('common')('all');
  const plans = useT('billingPlans')('plans');
  const wide = useWide();
  const [status, setStatus] = useState<InvoiceStatus>();
  const [setting, setSetting] = useState(false);
  // A tab stays mounted, so each return to it has to ask again: a day may have passed.
  const query = usePagedApi(
    invoicesApi.list,
    { query: { locationId: useLocation().id, status } },
    { enabled: useIsFocused() },
  );

  const add = (grow?: boolean) => (
    <Button grow={grow} icon={plus} label={t('add')} onPress={() => router.push('/invoice/new')} />
  );
  const filters = (
    <ChipStrip>
      {[undefined, ...INVOICE_STATUSES].map((each) => (
        <Chip
          key={each ?? ''}
          label={each ? words(each) : all}
          selected={each === status}
          onPress={() => setStatus(each)}
        />
      ))}
    </ChipStrip>
  );
  const header = (
    <>
      <Row wrap>
        {query.data?.length !== 0 && add(!wide)}
        <Button
          grow={!wide}
          kind="secondary"
          icon={wide ? calendarSync : undefined}
          label={plans}
          onPress={() => router.push('/plan')}
        />
      </Row>
      <OfflineCallout query={query} />
    </>
  );

  return (
    <StaffScreen
      scroll={false}
      title={words('invoices')}
      tabs={filters}
      action={<IconButton on="gold" icon={cog} label={t('settings')} onPress={() => setSetting(true)} />}
    >
      <PagedList
        query={query}
        header={header}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={
          <EmptyState icon={receipt} text={t(status ? 'noneWithStatus' : 'empty')}>
            {add()}
          </EmptyState>
        }
      />
      {setting && <SettingsDialog onClose={() => setSetting(false)} />}
    </StaffScreen>
  );
}
