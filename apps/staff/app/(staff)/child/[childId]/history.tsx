import { useLocalSearchParams } from 'expo-router';
import { ChildHistoryScreen } from '@/src/features/child-page/ChildScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function ChildHistoryRoute() {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return (
    <Only module="attendance">
      <ChildHistoryScreen key={childId} childId={childId} />
    </Only>
  );
}
