import { ChatScreen } from '@/src/features/chat/ChatScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function Chat() {
  return (
    <Only module="chat">
      <ChatScreen />
    </Only>
  );
}
