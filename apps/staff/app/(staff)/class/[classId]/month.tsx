import { localDate } from '@rollbook/core/shared/fields';
import { useLocalSearchParams } from 'expo-router';
import { MonthScreen } from '@/src/features/oversight/month/MonthScreen';
import { WithClass } from '@/src/features/shell/ClassScreen';
import { Only } from '@/src/features/shell/StaffScreen';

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
