import { PlansScreen } from '@/src/features/billing/PlansScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function PlansRoute() {
  return (
    <Only module="billing" managerOnly>
      <PlansScreen />
    </Only>
  );
}
