import { useLocalSearchParams } from 'expo-router';
import { StoppedPlanCallout } from '@/src/features/billing/StoppedPlanCallout';
import { EditChildScreen } from '@/src/features/children/ChildFormScreens';
import { Only } from '@/src/features/frame/StaffScreen';

export default function EditChildRoute() {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return (
    <Only managerOnly>
      <EditChildScreen key={childId} childId={childId} comeBackNote={<StoppedPlanCallout childId={childId} />} />
    </Only>
  );
}
