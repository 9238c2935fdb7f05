import { POSTS_PER_PAGE, postsApi } from '@rollbook/core/newsfeed/api';
import { isPostShown, postSchema, type Post } from '@rollbook/core/newsfeed/schema';
import { useEffect, useMemo, useState } from 'react';
import * as z from 'zod';
import { useEvent } from '@/src/services/events';
import { refetch, usePagedApi } from '@/src/services/queries';
import { CACHE_PREFIX, readStored, writeStored } from '@/src/services/storage';
import { useLocation, useWorkspace } from '@/src/state/workspace';
import type { Unsent } from './queue/entry';
import { usePostQueue } from './queue/store';

export interface FeedItem {
  id: string;
  post: Omit<Post, 'status'>;
  unsent?: Unsent;
}

const storedPage = z.object({ format: z.literal(1), posts: z.array(postSchema) });

/** The newest page is kept on the device. It shows at once, and stays while the server does not answer. */
function useLastSeen(key: string, fetched: Post[] | undefined) {
  const [stored, setStored] = useState<{ key: string; posts?: Post[] }>();
  useEffect(() => void readStored(key, storedPage).then((page) => setStored({ key, posts: page?.posts })), [key]);
  useEffect(() => {
    if (fetched) writeStored(key, { format: 1, posts: fetched.slice(0, POSTS_PER_PAGE) }).catch(() => undefined);
  }, [key, fetched]);
  return fetched ?? (stored?.key === key ? stored.posts : undefined);
}

function overlaid(post: FeedItem['post'], unsent: Unsent | undefined): FeedItem {
  const change = unsent?.entry.change;
  if (!change) return { id: post.id, post, unsent };
  return { id: post.id, post: { ...post, ...change, childNames: change.childIds ? [] : post.childNames }, unsent };
}

/** The chosen location's posts, with what this device has not yet sent laid over them. */
export function useFeed() {
  const { user, classes, institution } = useWorkspace();
  const location = useLocation();
  const query = usePagedApi(postsApi.list, { query: { locationId: location.id } });
  const posts = useLastSeen(`${CACHE_PREFIX}feed/${user.id}/${location.id}`, query.data);
  const unsent = usePostQueue((state) => state.unsent);

  useEvent('post.changed', ({ classId }) => {
    if (classes.some((each) => each.id === classId && each.locationId === location.id)) void refetch(postsApi.list);
  });
  useEvent('workspace.changed', () => void refetch(postsApi.list));

  const data = useMemo(() => {
    const classOf = new Map(classes.map((each) => [each.id, each]));
    const listed = (posts ?? []).filter(
      (post) => classOf.has(post.classId) && isPostShown(post, institution.enabledModules),
    );
    const waiting = [...unsent.values()].flatMap((each): FeedItem[] => {
      const { post, at, deletes } = each.entry;
      const itsClass = classOf.get(post.classId);
      // A failure needs attention, whichever screen is open.
      const belongs = each.fault ?? (!deletes && itsClass?.locationId === location.id);
      if (!belongs || listed.some(({ id }) => id === post.id)) return [];
      const origin = { className: itsClass?.name ?? '', timeZone: location.timeZone, authorId: user.id };
      const blank = {
        otherClassIds: [],
        liveUntil: null,
        childNames: [],
        mediaIds: [],
        media: [],
        event: null,
        editedAt: null,
      };
      return [
        { id: post.id, post: { ...blank, ...post, ...origin, authorName: user.name, createdAt: at }, unsent: each },
      ];
    });
    if (!posts && waiting.length === 0) return undefined;
    return [...waiting.reverse(), ...listed.map((post) => overlaid(post, unsent.get(post.id)))];
  }, [posts, unsent, classes, location, user, institution]);

  const { error, isFetching, hasNextPage, fetchNextPage } = query;
  return { data, error, isFetching, hasNextPage, fetchNextPage, refetch: query.refetch };
}
