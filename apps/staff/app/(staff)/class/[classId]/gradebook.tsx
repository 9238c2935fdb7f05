import { useLocalSearchParams } from 'expo-router';
import { GradebookScreen } from '@/src/features/gradebook/GradebookScreen';
import { WithClass } from '@/src/features/shell/ClassScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function GradebookRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <Only module="gradebook">
      <WithClass classId={classId}>{(group) => <GradebookScreen key={group.id} group={group} />}</WithClass>
    </Only>
  );
}
