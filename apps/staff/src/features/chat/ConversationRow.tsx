import alert from '@iconify-icons/mdi/alert';
import type { ListedConversation } from '@rollbook/core/chat/schema';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { cardStyle } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { colors, radii, space } from '@/src/theme/tokens';
import { usePreview } from './usePreview';
import { useWhen } from './useWhen';

interface Props {
  conversation: ListedConversation;
  /** Its thread is open beside the list. */
  selected: boolean;
  onPress: () => void;
}

export function ConversationRow({ conversation, selected, onPress }: Props) {
  const { childName, className, timeZone, urgent, unread, lastMessage } = conversation;
  const t = useT('chat');
  const words = useT('chatWords');
  const when = useWhen(timeZone);
  const preview = usePreview(lastMessage);
  const ink = selected ? 'white' : undefined;
  return (
    <Touch onPress={onPress} aria-current={selected} style={[cardStyle, styles.row, selected && styles.selected]}>
      <Column style={styles.texts}>
        <Text variant="row" color={selected ? 'brightGold' : 'navy'}>
          {childName}
        </Text>
        <Text variant="small" color={ink}>
          {lastMessage ? `${className} · ${when(lastMessage.createdAt)}` : className}
        </Text>
        <Text variant={unread ? 'strong' : 'body'} color={ink} numberOfLines={1}>
          {preview}
        </Text>
      </Column>
      {(urgent || unread) && (
        <Row wrap gap="xs">
          {urgent && <Pill tone="bad" icon={alert} label={words('urgent')} />}
          {unread && <Pill tone="waiting" label={t('unread')} />}
        </Row>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: 14, borderRadius: radii.row },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
  texts: { gap: 2 },
});
