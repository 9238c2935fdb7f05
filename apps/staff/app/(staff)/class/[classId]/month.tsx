import { localDate } from '@rollbook/core/shared/fields';
import { useLocalSearchParams } from 'expo-router';
import { MonthScreen } from '@/src/features/attendance/month-sheet/MonthScreen';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function MonthRoute() {
  const { classId, date } = useLocalSearchParams<{ classId: string; date?: string }>();
  return (
    <Only module="attendance">
      <WithClass classId={classId}>
        {(group) => <MonthScreen group={group} date={localDate.safeParse(date).data} />}
      </WithClass>
    </Only>
  );
}
