import { useLocalSearchParams } from 'expo-router';
import { EmergencyScreen } from '@/src/features/chat/EmergencyScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function EmergencyRoute() {
  const { childId } = useLocalSearchParams<{ childId?: string }>();
  return (
    <Only module="chat">
      <EmergencyScreen childId={childId} />
    </Only>
  );
}
