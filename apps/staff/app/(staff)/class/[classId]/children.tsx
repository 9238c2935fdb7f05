import { useLocalSearchParams } from 'expo-router';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { ChildrenScreen } from '@/src/features/roster/ChildrenScreen';

export default function ChildrenRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return <WithClass classId={classId}>{(group) => <ChildrenScreen key={group.id} group={group} />}</WithClass>;
}
