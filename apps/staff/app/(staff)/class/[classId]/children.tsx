import { useLocalSearchParams } from 'expo-router';
import { ChildrenScreen } from '@/src/features/children/ChildrenScreen';
import { WithClass } from '@/src/features/shell/ClassScreen';

export default function ChildrenRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return <WithClass classId={classId}>{(group) => <ChildrenScreen key={group.id} group={group} />}</WithClass>;
}
