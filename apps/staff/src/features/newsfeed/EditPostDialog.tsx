import { isWritten, POST_FILES } from '@rollbook/core/newsfeed/schema';
import { audienceOf } from '@rollbook/core/shared/audience';
import { FormDialog } from '@/components/forms/FormDialog';
import { useForm } from '@/components/forms/useForm';
import { useT } from '@/src/locales/language';
import { AudienceField, draftSchema, WordingFields } from './PostFields';
import { queuedOf } from './queue/entry';
import { postQueue } from './queue/store';
import type { FeedItem } from './useFeed';

const listed = (ids: string[]) => [...ids].sort().join();

/** Changes a post's words, link and audience. Its class and files stay. */
export function EditPostDialog({ post, onClose }: { post: FeedItem['post']; onClose: () => void }) {
  const t = useT('newsfeed');
  const queued = queuedOf(post);
  const type = isWritten(post.type) ? post.type : 'text';
  const form = useForm({
    schema: draftSchema,
    // The files are not on this form, so one id stands for them.
    defaults: { ...queued, type, mediaIds: POST_FILES[type] ? [post.id] : [] },
    async onSubmit({ body, url, childIds = [] }) {
      const change = {
        ...(body !== post.body && { body }),
        ...(url !== post.url && { url }),
        ...((listed(childIds) !== listed(post.childIds) || post.wholeClass !== (childIds.length === 0)) &&
          audienceOf({ childIds: [...childIds].sort() })),
      };
      if (Object.keys(change).length > 0) await postQueue().edit(queued, change);
      onClose();
    },
  });
  return (
    <FormDialog title={t('editPost')} form={form} onClose={onClose}>
      <WordingFields form={form} type={type} />
      <AudienceField form={form} />
    </FormDialog>
  );
}
