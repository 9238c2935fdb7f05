import calendarSync from '@iconify-icons/mdi/calendar-sync-outline';
import plus from '@iconify-icons/mdi/plus';
import { plansApi } from '@rollbook/core/billing/api';
import type { Plan } from '@rollbook/core/billing/schema';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { usePagedApi } from '@/src/services/queries';
import { useLocation } from '@/src/state/workspace';
import { Amount, useMoney } from './parts';

function PlanRow({ plan: { id, childName, total, nextOn, autoSend, active, childLeft } }: { plan: Plan }) {
  const t = useT('billingPlans');
  const formats = useFormats();
  const money = useMoney();
  return (
    <ListRow
      title={childName}
      detail={nextOn ? t(autoSend ? 'nextSent' : 'nextDraft', { date: formats.date(nextOn) }) : t('noNext')}
      aside={
        <Amount text={money(total)}>
          <Pill label={t(active ? 'active' : childLeft ? 'childLeft' : 'paused')} tone={active ? 'good' : 'neutral'} />
        </Amount>
      }
      onPress={() => router.push(`/plan/${id}`)}
    />
  );
}

export function PlansScreen() {
  const t = useT('billingPlans');
  const query = usePagedApi(plansApi.list, { query: { locationId: useLocation().id } });
  const add = <Button icon={plus} label={t('add')} onPress={() => router.push('/plan/new')} />;
  return (
    <StaffScreen scroll={false} title={t('plans')} parent="/invoices">
      <PagedList
        narrow
        query={query}
        header={
          <>
            {Boolean(query.data?.length) && add}
            <OfflineCallout query={query} />
          </>
        }
        renderItem={(plan) => <PlanRow plan={plan} />}
        empty={
          <EmptyState icon={calendarSync} text={t('empty')}>
            {add}
          </EmptyState>
        }
      />
    </StaffScreen>
  );
}
