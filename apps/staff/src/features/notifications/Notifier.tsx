import type { EventOf } from '@rollbook/core/shared/realtime';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useT } from '@/src/locales/language';
import { useEvent } from '@/src/services/events';
import { chooseLocation, useWorkspace } from '@/src/state/workspace';
import { wantsNotifications } from './choice';
import { dismissAll, onTap, readPermission, show } from './device';
import { destinationSchema } from './shape';

type News = EventOf<'absence.requested' | 'message.new' | 'thread.urgent'>;

const ignore = () => undefined;

/** Raises a local notification for what others send, and opens its destination on a tap. It draws nothing. */
export function Notifier() {
  const t = useT('notifications');
  const { user, classes } = useWorkspace();
  const pathname = usePathname();
  // On a wide screen the list of threads has one open beside it.
  const { thread } = useGlobalSearchParams<{ thread?: string }>();
  const openHref = pathname === '/chat' && thread ? `/chat/${thread}` : pathname;
  const classOf = (classId: string) => classes.find(({ id }) => id === classId);

  async function raise(news: News) {
    const { type, classId } = news;
    const isRequest = type === 'absence.requested';
    const href = isRequest ? '/requests' : `/chat/${news.conversationId}`;
    if (news.authorId === user.id) return;
    // The list of requests shows one location only, so being there does not mean having seen this one.
    if (!isRequest && openHref === href && AppState.currentState === 'active') return;
    if (!(await wantsNotifications(user.id)) || (await readPermission()) !== 'granted') return;
    const id = `${type}/${isRequest ? news.requestId : news.conversationId}`;
    const title = t(type === 'message.new' && news.urgent ? 'urgentReply' : type);
    await show({ id, title, body: classOf(classId)?.name ?? '', destination: { href, classId } });
  }

  function open(tapped: unknown) {
    const destination = destinationSchema.safeParse(tapped).data;
    if (!destination) return;
    // The thread of a child who has left has no class.
    const locationId = classOf(destination.classId)?.locationId;
    if (locationId) chooseLocation(locationId);
    router.navigate(destination.href);
  }

  const hear = (news: News) => void raise(news).catch(ignore);
  useEvent('absence.requested', hear);
  // An urgent thread is followed by its first message, which needs no notification of its own.
  const justOpened = useRef(new Set<string>());
  useEvent('thread.urgent', (news) => {
    justOpened.current.add(news.conversationId);
    hear(news);
  });
  useEvent('message.new', (news) => justOpened.current.delete(news.conversationId) || hear(news));

  const latestOpen = useRef(open);
  useEffect(() => void (latestOpen.current = open));
  useEffect(() => {
    const stop = onTap((destination) => latestOpen.current(destination));
    return () => {
      stop();
      // The next user of a shared tablet must not find them.
      dismissAll().catch(ignore);
    };
  }, []);
  return null;
}
