import { plansApi } from '@rollbook/core/billing/api';
import { Callout } from '@/components/ui/Callout';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useModule } from '@/src/state/workspace';

/** For a manager who brings a child back: a plan that the leaving stopped does not start again by itself. */
export function StoppedPlanCallout({ childId }: { childId: string }) {
  const text = useT('billingPlans')('stopped');
  const { data } = useApi(plansApi.list, { query: { childId } }, { enabled: useModule('billing') });
  return data?.items.some(({ stopped }) => stopped) ? <Callout text={text} /> : null;
}
