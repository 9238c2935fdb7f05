import { useLocalSearchParams } from 'expo-router';
import { RollCallScreen } from '@/src/features/attendance/roll-call/RollCallScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function RollCallRoute() {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return (
    <Only module="attendance">
      <RollCallScreen classId={classId} />
    </Only>
  );
}
