import { useLocalSearchParams } from 'expo-router';
import { StoppedPlanCallout } from '@/src/features/billing/StoppedPlanCallout';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { ChildrenScreen } from '@/src/features/roster/ChildrenScreen';

export default function ChildrenRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <WithClass classId={classId}>
      {(group) => <ChildrenScreen ComeBackNote={StoppedPlanCallout} key={group.id} group={group} />}
    </WithClass>
  );
}
