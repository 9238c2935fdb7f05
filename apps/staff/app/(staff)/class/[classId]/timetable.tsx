import { useLocalSearchParams } from 'expo-router';
import { WithClass } from '@/src/features/shell/ClassScreen';
import { Only } from '@/src/features/shell/StaffScreen';
import { TimetableScreen } from '@/src/features/timetable/TimetableScreen';

export default function TimetableRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <Only module="timetable">
      <WithClass classId={classId}>{(group) => <TimetableScreen group={group} />}</WithClass>
    </Only>
  );
}
