import newspaper from '@iconify-icons/mdi/newspaper-variant-outline';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useClasses, useLocation } from '@/src/state/workspace';
import { EditPostDialog } from './EditPostDialog';
import { NewPostButton } from './NewPostButton';
import { PostCard } from './PostCard';
import { useFeed, type FeedItem } from './useFeed';

export function FeedScreen() {
  const t = useT('newsfeed');
  const feed = useFeed();
  const location = useLocation();
  const canPost = useClasses().length > 0;
  const [editing, setEditing] = useState<FeedItem['post']>();

  // A new key starts the list afresh at the top, where the new post is.
  const [newest, setNewest] = useState('');
  const [first] = feed.data ?? [];
  if (first?.unsent?.entry.publishes && first.post.createdAt > newest) setNewest(first.post.createdAt);

  const empty = (
    <EmptyState icon={newspaper} text={t(canPost ? 'empty' : 'noClass')}>
      <Button
        label={t(canPost ? 'writeFirst' : 'toClasses')}
        onPress={() => router.navigate(canPost ? '/post/new?type=text' : '/classes')}
      />
    </EmptyState>
  );

  return (
    <StaffScreen title={useT('menu')('newsfeed')} scroll={false} floating={canPost && <NewPostButton />}>
      <PagedList
        key={`${location.id} ${newest}`}
        narrow
        query={feed}
        empty={empty}
        renderItem={({ post, unsent }) => <PostCard post={post} unsent={unsent} onEdit={setEditing} />}
      />
      {editing && <EditPostDialog post={editing} onClose={() => setEditing(undefined)} />}
    </StaffScreen>
  );
}
