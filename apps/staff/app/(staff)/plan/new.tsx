import { NewPlanScreen } from '@/src/features/billing/PlanForm';
import { Only } from '@/src/features/frame/StaffScreen';

export default function NewPlanRoute() {
  return (
    <Only module="billing" managerOnly>
      <NewPlanScreen />
    </Only>
  );
}
