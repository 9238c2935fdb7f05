import { useLocalSearchParams } from 'expo-router';
import { NewChildScreen } from '@/src/features/children/ChildFormScreens';
import { Only } from '@/src/features/frame/StaffScreen';

export default function NewChildRoute() {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return (
    <Only managerOnly>
      <NewChildScreen classId={classId} />
    </Only>
  );
}
