import { whenText } from '@rollbook/core/events/text';
import { isLessonOver } from '@rollbook/core/newsfeed/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { LocalFile } from '@/src/features/media/local-file';
import { FilePreview, MediaView } from '@/src/features/media/MediaView';
import { useLanguage, useT } from '@/src/locales/language';
import { openLink } from '@/src/services/open-link';
import { useClock } from '@/src/state/clock';
import { space } from '@/src/theme/tokens';
import { POST_ICONS } from './post-icons';
import type { FeedItem } from './useFeed';

type Post = FeedItem['post'];

const FOLD_FROM = { characters: 700, lines: 12 };
const FOLDED_LINES = 8;

function Body({ text }: { text: string }) {
  const t = useT('newsfeed');
  const [opened, setOpened] = useState(false);
  const folded = !opened && (text.length > FOLD_FROM.characters || text.split('\n').length > FOLD_FROM.lines);
  return (
    <>
      <Text variant="long" selectable numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {folded && <Button kind="secondary" label={t('readMore')} onPress={() => setOpened(true)} />}
    </>
  );
}

function EventRow({ event }: { event: NonNullable<Post['event']> }) {
  const detail = [whenText(event, useLanguage()), event.place].filter(Boolean).join(' · ');
  const open = () => router.push(`/event/${event.id}`);
  return <ListRow inset title={event.title} detail={detail} onPress={open} />;
}

function WebLink({ url, isLesson }: { url: string; isLesson: boolean }) {
  const word = useT('postWords');
  const open = () => openLink(url);
  if (isLesson) return <Button label={word('join')} onPress={open} />;
  const { host, pathname } = new URL(url);
  return <ListRow inset icon={POST_ICONS.link} title={host} detail={pathname.slice(1, 60)} onPress={open} />;
}

/** A post's words, link and files. `files` are those still on the device. */
export function PostContent({ post, files = [] }: { post: Post; files?: LocalFile[] }) {
  const isOver = useClock((now) => isLessonOver(post, now));
  if (post.event) return <EventRow event={post.event} />;
  const views =
    post.media.length > 0
      ? post.media.map((media) => <MediaView key={media.id} media={media} />)
      : files.map((file) => <FilePreview key={file.id} file={file} />);
  return (
    <>
      {post.body ? <Body text={post.body} /> : null}
      {post.url && !isOver && <WebLink url={post.url} isLesson={post.type === 'lessonLive'} />}
      {post.type === 'photo' ? (
        <View style={styles.photos}>
          {views.map((view, index) => (
            // With an odd number, the first has a row to itself.
            <View key={view.key} style={index === 0 && views.length % 2 === 1 ? styles.whole : styles.half}>
              {view}
            </View>
          ))}
        </View>
      ) : (
        views
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  whole: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
});
