import { useLocalSearchParams } from 'expo-router';
import { ChildScreen } from '@/src/features/child-page/ChildScreen';

export default function ChildRoute() {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  return <ChildScreen key={childId} childId={childId} />;
}
