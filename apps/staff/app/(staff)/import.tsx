import { useLocalSearchParams } from 'expo-router';
import { Only } from '@/src/features/frame/StaffScreen';
import { ImportScreen } from '@/src/features/roster-import/ImportScreen';

export default function Import() {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return (
    <Only managerOnly>
      <ImportScreen classId={classId} />
    </Only>
  );
}
