import type { Message } from '@rollbook/core/chat/schema';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MediaView } from '@/src/features/media/MediaView';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { colors, radii, space } from '@/src/theme/tokens';
import { useWhen } from './useWhen';

/** The family is on the left, and the staff on the right. */
export const Bubble = memo(function Bubble({ message, timeZone }: { message: Message; timeZone: string }) {
  const t = useT('chat');
  const when = useWhen(timeZone);
  const { authorId, authorName, fromParent, body, media, createdAt } = message;
  const isOwn = authorId === useWorkspace().user.id;
  return (
    <View
      testID="message"
      style={[cardStyle, styles.bubble, !fromParent && styles.staff, isOwn && styles.own, media && styles.withMedia]}
    >
      <Text variant="tag" color={isOwn ? 'brightGold' : 'bronze'}>
        {`${isOwn ? t('you') : authorName} · ${when(createdAt)}`}
      </Text>
      {media && <MediaView media={media} />}
      {body !== '' && (
        <Text selectable variant="long" color={isOwn ? 'white' : 'typed'}>
          {body}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.row,
  },
  staff: { alignSelf: 'flex-end' },
  own: { backgroundColor: colors.navy, borderColor: colors.navy },
  withMedia: { width: 300 },
});
