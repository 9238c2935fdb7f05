import { useLocalSearchParams } from 'expo-router';
import { ThreadScreen } from '@/src/features/chat/ThreadScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function ThreadRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return (
    <Only module="chat">
      <ThreadScreen key={conversationId} id={conversationId} />
    </Only>
  );
}
