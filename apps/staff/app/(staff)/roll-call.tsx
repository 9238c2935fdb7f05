import { useLocalSearchParams } from 'expo-router';
import { RollCallScreen } from '@/src/features/attendance/roll-call/RollCallScreen';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function RollCallRoute() {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return (
    <Only module="attendance">
      {classId ? (
        <WithClass classId={classId}>{(group) => <RollCallScreen group={group} />}</WithClass>
      ) : (
        <RollCallScreen />
      )}
    </Only>
  );
}
