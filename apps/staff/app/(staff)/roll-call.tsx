import { useLocalSearchParams } from 'expo-router';
import { RollCallScreen } from '@/src/features/roll-call/RollCallScreen';
import { WithClass } from '@/src/features/shell/ClassScreen';
import { Only } from '@/src/features/shell/StaffScreen';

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
