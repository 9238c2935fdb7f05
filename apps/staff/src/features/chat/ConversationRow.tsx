import alert from '@iconify-icons/mdi/alert';
import type { ListedConversation } from '@rollbook/core/chat/schema';
import { router } from 'expo-router';
import { Row } from '@/components/layout/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { useWhen } from './useWhen';

export function ConversationRow({ conversation }: { conversation: ListedConversation }) {
  const { id, childName, className, timeZone, urgent, unread, lastMessage: last } = conversation;
  const t = useT('chat');
  const words = useT('chatWords');
  const kinds = useT('mediaWords');
  const when = useWhen(timeZone);
  const author = last?.authorId === useWorkspace().user.id ? t('you') : last?.authorName;
  return (
    <ListRow
      title={childName}
      detail={last ? `${className} · ${when(last.createdAt)}` : className}
      onPress={() => router.push(`/chat/${id}`)}
    >
      {last && (
        <Text variant={unread ? 'body' : 'long'} color={unread ? 'navy' : 'secondary'} numberOfLines={1}>
          {`${author}: ${last.body || kinds(last.media?.kind ?? 'document')}`}
        </Text>
      )}
      {(urgent || unread) && (
        <Row wrap gap="xs">
          {urgent && <Pill tone="bad" icon={alert} label={words('urgent')} />}
          {unread && <Pill tone="waiting" label={t('unread')} />}
        </Row>
      )}
    </ListRow>
  );
}
