import { useLocalSearchParams } from 'expo-router';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { Only } from '@/src/features/frame/StaffScreen';
import { GradebookScreen } from '@/src/features/gradebook/GradebookScreen';

export default function GradebookRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <Only module="gradebook">
      <WithClass classId={classId}>{(group) => <GradebookScreen key={group.id} group={group} />}</WithClass>
    </Only>
  );
}
