import { POST_FILES, type WrittenType } from '@rollbook/core/newsfeed/schema';
import { audienceOf } from '@rollbook/core/shared/audience';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { FormActions } from '@/components/forms/FormActions';
import { FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { dropFile, keepFile } from '@/src/features/media/device-files';
import type { LocalFile } from '@/src/features/media/local-file';
import { useT } from '@/src/locales/language';
import { syncFaults } from '@/src/services/queue/faults';
import { useClasses } from '@/src/state/workspace';
import { Attachments } from './Attachments';
import { ClassesField } from './ClassesField';
import { AudienceField, draftSchema, WordingFields } from './PostFields';
import { postQueue } from './queue/store';

export function ComposerScreen({ type }: { type: WrittenType }) {
  const [t, word] = [useT('newsfeed'), useT('postWords')];
  // Fixed at the start, so that the chosen class stays on screen if the location changes under the form.
  const [classes] = useState(useClasses());
  const [files, setFiles] = useState<LocalFile[]>([]);
  /** Those that the queue has not taken over. */
  const owned = useRef(new Set<LocalFile>()).current;
  useEffect(() => () => owned.forEach((file) => void dropFile(file)), [owned]);

  const form = useForm({
    schema: draftSchema,
    defaults: {
      type,
      classId: classes.length === 1 ? classes[0]?.id : '',
      otherClassIds: [],
      wholeClass: type !== 'feedback',
      childIds: [],
      body: '',
      url: '',
      mediaIds: [],
      recording: false,
    },
    async onSubmit({ classId, otherClassIds, body, url, childIds }) {
      for (const file of files) {
        await keepFile(file).catch(() => {
          throw syncFaults.storageFull();
        });
      }
      await postQueue().publish(
        { id: uuid(), classId, otherClassIds, type, body, url, ...audienceOf({ childIds }) },
        files,
      );
      owned.clear();
      goBack('/newsfeed');
    },
  });
  const { setValue } = form;
  const onRecording = useCallback(
    (unsaved: boolean) => setValue('recording', unsaved, { shouldDirty: true }),
    [setValue],
  );

  function changeFiles(added: LocalFile[], removed?: LocalFile) {
    added.forEach((file) => owned.add(file));
    if (removed && owned.delete(removed)) void dropFile(removed);
    setFiles([...owned]);
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    setValue(
      'mediaIds',
      [...owned].map((file) => file.id),
      options,
    );
  }

  const takes = POST_FILES[type];
  return (
    <StaffScreen narrow title={t('newPost')} parent="/newsfeed">
      <Card>
        <ClassesField form={form} classes={classes} several={type !== 'feedback'} />
        <AudienceField form={form} />
      </Card>
      <Card label={word(type)}>
        {takes && (
          <FormField form={form} name="mediaIds">
            {({ error }) => (
              <Field hideLabel label={word(type)} error={error}>
                <Attachments
                  {...takes}
                  files={files}
                  onAdd={changeFiles}
                  onRemove={(file) => changeFiles([], file)}
                  onRecording={onRecording}
                />
              </Field>
            )}
          </FormField>
        )}
        <WordingFields form={form} type={type} />
        <FormActions form={form} label={t('publish')} />
      </Card>
    </StaffScreen>
  );
}
