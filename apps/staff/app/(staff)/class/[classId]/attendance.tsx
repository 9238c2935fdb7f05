import { localDate } from '@rollbook/core/shared/fields';
import { useLocalSearchParams } from 'expo-router';
import { RegisterScreen } from '@/src/features/attendance/register/RegisterScreen';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function RegisterRoute() {
  const { classId, date, slotId } = useLocalSearchParams<{ classId: string; date?: string; slotId?: string }>();
  return (
    <Only module="attendance">
      <WithClass classId={classId}>
        {(group) => <RegisterScreen group={group} date={localDate.safeParse(date).data} slotId={slotId} />}
      </WithClass>
    </Only>
  );
}
