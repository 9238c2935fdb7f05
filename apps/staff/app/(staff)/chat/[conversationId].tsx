import { router, useLocalSearchParams } from 'expo-router';
import { useWide } from '@/components/layout/Flex';
import { ChatScreen } from '@/src/features/chat/ChatScreen';
import { ThreadScreen } from '@/src/features/chat/ThreadScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function ThreadRoute() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return (
    <Only module="chat">
      {useWide() ? (
        <ChatScreen openId={conversationId} onOpenBeside={(id) => router.setParams({ conversationId: id })} />
      ) : (
        <ThreadScreen key={conversationId} id={conversationId} />
      )}
    </Only>
  );
}
