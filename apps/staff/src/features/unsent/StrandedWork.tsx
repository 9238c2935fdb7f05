import { gradeText } from '@rollbook/core/gradebook/scales';
import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';
import { Column } from '@/components/layout/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { entrySchema as editSchema } from '@/src/features/attendance/sync/engine/entry';
import { dotted, useEditWording } from '@/src/features/attendance/sync/useWording';
import { queuedUploadSchema } from '@/src/features/gallery/queued-upload';
import { queuedGradeSchema } from '@/src/features/gradebook/queued-grade';
import { entrySchema as postSchema } from '@/src/features/newsfeed/queue/entry';
import { useFormats, useLanguage, useT } from '@/src/locales/language';
import { keysUnder, parseStored } from '@/src/services/queue/device';
import { device } from '@/src/services/queue/this-device';

const waitingSchema = z.union([editSchema, postSchema, queuedGradeSchema, queuedUploadSchema]);
type Item = z.output<typeof waitingSchema>;

/** One that failed is stored with its fault around it. */
const storedSchema = z.union([
  waitingSchema,
  z.object({ entry: waitingSchema }).transform(({ entry }) => entry),
  z.object({ item: waitingSchema }).transform(({ item }) => item),
]);

async function readQueues(userId: string): Promise<Item[]> {
  const texts = await Promise.all((await keysUnder(device.disk, `queue/${userId}/`)).map(device.disk.get));
  return texts.flatMap((text) => parseStored(text ?? '', storedSchema) ?? []);
}

function useDescription() {
  const wording = useEditWording();
  const postWord = useT('postWords');
  const formats = useFormats();
  const language = useLanguage();
  return (item: Item) => {
    if ('file' in item) return { title: item.albumTitle, detail: item.file.name };
    if ('label' in item) return { title: item.label, detail: gradeText(item.text ?? '–', language) };
    if ('post' in item) {
      const { post, files } = item;
      return { title: postWord(post.type), detail: dotted(post.body, post.url, ...files.map(({ name }) => name)) };
    }
    const names = item.children.map(({ name }) => name).filter(Boolean);
    return {
      title: names.join(', ') || wording.who(item),
      detail: dotted(wording.what(item), item.days && formats.range(item.days)),
    };
  };
}

/** What a removed member did on this device and the server no longer takes, so that it can be passed on by hand. */
export function StrandedWork({ userId }: { userId: string }) {
  const t = useT('accounts');
  const describe = useDescription();
  const { data: items = [] } = useQuery({ queryKey: ['strandedWork', userId], queryFn: () => readQueues(userId) });
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="row" color="error" level={2}>
        {t('unsent', { count: items.length })}
      </Text>
      <Text variant="long">{t('unsentAfterRemoval')}</Text>
      {items.map((item, position) => (
        <ListRow key={position} inset {...describe(item)} />
      ))}
    </Column>
  );
}
