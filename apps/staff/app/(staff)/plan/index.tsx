import { PlansScreen } from '@/src/features/billing/PlansScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function PlansRoute() {
  return (
    <Only module="billing" managerOnly>
      <PlansScreen />
    </Only>
  );
}
