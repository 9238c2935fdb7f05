import type { Message } from '@rollbook/core/chat/schema';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

/** A message in one line, after its author. */
export function usePreview(message: Message | null) {
  const t = useT('chat');
  const kinds = useT('mediaWords');
  const { user } = useWorkspace();
  if (!message) return '';
  const author = message.authorId === user.id ? t('you') : message.authorName;
  return `${author}: ${message.body || kinds(message.media?.kind ?? 'document')}`;
}
