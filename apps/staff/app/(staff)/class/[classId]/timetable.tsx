import { useLocalSearchParams } from 'expo-router';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { Only } from '@/src/features/frame/StaffScreen';
import { TimetableScreen } from '@/src/features/timetable/TimetableScreen';

export default function TimetableRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <Only module="timetable">
      <WithClass classId={classId}>{(group) => <TimetableScreen group={group} />}</WithClass>
    </Only>
  );
}
