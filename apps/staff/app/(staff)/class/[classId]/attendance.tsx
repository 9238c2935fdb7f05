import { useLocalSearchParams } from 'expo-router';
import { RegisterScreen } from '@/src/features/attendance/register/RegisterScreen';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function RegisterRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <Only module="attendance">
      <WithClass classId={classId}>{(group) => <RegisterScreen group={group} />}</WithClass>
    </Only>
  );
}
