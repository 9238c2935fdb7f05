import { useLocalSearchParams } from 'expo-router';
import { EditPlanScreen } from '@/src/features/billing/PlanForm';
import { Only } from '@/src/features/frame/StaffScreen';

export default function EditPlanRoute() {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return (
    <Only module="billing" managerOnly>
      <EditPlanScreen key={planId} id={planId} />
    </Only>
  );
}
