import { id } from '@rollbook/core/shared/fields';
import { ChatScreen } from '@/src/features/chat/ChatScreen';
import { Only } from '@/src/features/frame/StaffScreen';
import { NotificationsOffer } from '@/src/features/notifications/NotificationsOffer';
import { useAddressState } from '@/src/services/address-state';

export default function Chat() {
  const [openId, open] = useAddressState('thread', id);
  return (
    <Only module="chat">
      <ChatScreen openId={openId} onOpenBeside={open} offer={<NotificationsOffer />} />
    </Only>
  );
}
