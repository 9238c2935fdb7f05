import calendarSync from '@iconify-icons/mdi/calendar-sync-outline';
import plus from '@iconify-icons/mdi/plus';
import { plansApi } from '@rollbook/core/billing/api';
import type { Plan } from '@rollbook/core/billing/schema';
import { router } from 'expo-router';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { usePagedApi } from '@/src/services/queries';
import { useLocation } from '@/src/state/workspace';
import { useMoney } from './parts';

const open = ({ id }: Plan) => router.push(`/plan/${id}`);

function PlanPill({ plan: { active, childLeft } }: { plan: Plan }) {
  const t = useT('billingPlans');
  return <Pill label={t(active ? 'active' : childLeft ? 'childLeft' : 'paused')} tone={active ? 'good' : 'neutral'} />;
}

export function PlansScreen() {
  const t = useT('billingPlans');
  const words = useT('invoiceWords');
  const { date } = useFormats();
  const money = useMoney();
  const query = usePagedApi(plansApi.list, { query: { locationId: useLocation().id } });
  const add = <Button icon={plus} label={t('add')} onPress={() => router.push('/plan/new')} />;
  const nextOf = ({ nextOn, autoSend }: Plan) =>
    nextOn ? t(autoSend ? 'nextSent' : 'nextDraft', { date: date(nextOn) }) : t('noNext');
  const columns: TableColumn<Plan>[] = [
    { title: words('child'), main: true, cell: ({ childName }) => childName },
    { title: words('description'), cell: ({ lines }) => lines.map(({ description }) => description).join(', ') },
    { title: t('next'), cell: nextOf },
    { title: words('total'), width: 150, end: true, cell: ({ total }) => money(total) },
    { title: words('status'), width: 170, cell: (plan) => <PlanPill plan={plan} /> },
  ];
  return (
    <StaffScreen scroll={false} title={t('plans')} parent="/invoices">
      <PagedList
        table={{ label: t('plans'), columns, onPress: open }}
        query={query}
        header={
          <>
            {Boolean(query.data?.length) && <Row>{add}</Row>}
            <OfflineCallout query={query} />
          </>
        }
        renderItem={(plan) => (
          <ListRow title={plan.childName} detail={nextOf(plan)} onPress={() => open(plan)}>
            <Row wrap spread>
              <Text color="navy">{money(plan.total)}</Text>
              <PlanPill plan={plan} />
            </Row>
          </ListRow>
        )}
        empty={
          <EmptyState icon={calendarSync} text={t('empty')}>
            {add}
          </EmptyState>
        }
      />
    </StaffScreen>
  );
}
