import { useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '@/src/features/roster-import/ImportScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function Import() {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return (
    <Only managerOnly>
      <ImportScreen classId={classId} />
    </Only>
  );
}
