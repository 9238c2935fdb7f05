import * as z from 'zod';
import { newPostSchema, type WrittenType } from '@rollbook/core/newsfeed/schema';
import type { Audience } from '@rollbook/core/shared/audience';
import { useWatch } from 'react-hook-form';
import { FormField, FormText } from '@/components/forms/FormField';
import type { Form } from '@/components/forms/useForm';
import { AudiencePicker } from '@/src/features/audience/AudiencePicker';
import { useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useClass, useLocation } from '@/src/state/workspace';

/** `mediaIds` names files on the device. `recording` counts a take that is not yet attached as unsaved work. */
export const draftSchema = newPostSchema.safeExtend({ recording: z.boolean().optional() });
export type PostForm = Form<z.input<typeof draftSchema>>;

export function AudienceField({ form }: { form: PostForm }) {
  const [classId, otherClassIds = [], wholeClass = false] = useWatch({
    control: form.control,
    name: ['classId', 'otherClassIds', 'wholeClass'],
  });
  const here = useLocation();
  const today = useToday((useClass(classId)?.location ?? here).timeZone);
  // Several classes get a post whole. A choice of children stays on screen, so that it never widens unseen.
  if (!classId || (otherClassIds.length > 0 && wholeClass)) return null;
  return (
    <FormField form={form} name="childIds">
      {({ value = [], onChange, error }) => {
        function choose(audience: Audience) {
          form.setValue('wholeClass', audience.wholeClass, { shouldDirty: true });
          onChange(audience.childIds);
        }
        const audience = { wholeClass, childIds: value };
        return <AudiencePicker classId={classId} today={today} value={audience} onChange={choose} error={error} />;
      }}
    </FormField>
  );
}

export function WordingFields({ form, type }: { form: PostForm; type: WrittenType }) {
  const t = useT('newsfeed');
  const shared = useT('common');
  const needsBody = type === 'text' || type === 'feedback';
  return (
    <>
      {type === 'link' && (
        <FormText
          form={form}
          name="url"
          label={t('address')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormText
        form={form}
        name="body"
        multiline
        numberOfLines={needsBody ? 7 : undefined}
        label={needsBody ? t('message') : shared('optional', { label: t('message') })}
      />
    </>
  );
}
