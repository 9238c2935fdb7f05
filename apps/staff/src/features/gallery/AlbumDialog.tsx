import camera from '@iconify-icons/mdi/camera-outline';
import imageMultiple from '@iconify-icons/mdi/image-multiple-outline';
import { galleryApi } from '@rollbook/core/gallery/api';
import { albumFormSchema, type Album } from '@rollbook/core/gallery/schema';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { AudiencePicker } from '@/src/features/audience/AudiencePicker';
import { dropFile } from '@/src/features/media/device-files';
import type { LocalFile } from '@/src/features/media/local-file';
import { FilePreview } from '@/src/features/media/MediaView';
import { uploadWithRetries } from '@/src/features/media/upload';
import { usePicker } from '@/src/features/media/usePicker';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import type { LocatedClass } from '@/src/state/workspace';

/** A new album's cover: the field to render, and the upload that answers its id. */
function useCover() {
  const t = useT('gallery');
  const words = useT('media');
  const picker = usePicker();
  const [cover, setCover] = useState<{ file: LocalFile; stop: AbortController }>();
  const [progress, setProgress] = useState<number>();
  const uploaded = useRef<string>(undefined);

  useEffect(
    () => () => {
      uploaded.current = undefined;
      cover?.stop.abort();
      if (cover) void dropFile(cover.file);
    },
    [cover],
  );

  async function upload() {
    if (!cover || uploaded.current) return uploaded.current;
    const media = await uploadWithRetries(cover.file, setProgress, cover.stop.signal).finally(() =>
      setProgress(undefined),
    );
    return (uploaded.current = media.id);
  }

  const take = (picking: Promise<LocalFile[]>) =>
    void picking.then(([file]) => file && setCover({ file, stop: new AbortController() }));
  const field = (
    <Field label={t('cover')} hint={cover ? undefined : t('coverHint')}>
      <Column gap="sm">
        {progress === undefined ? (
          <Row wrap>
            <Button grow kind="secondary" icon={camera} label={words('camera')} onPress={() => take(picker.camera())} />
            <Button
              grow
              kind="secondary"
              icon={imageMultiple}
              label={words('library')}
              onPress={() => take(picker.library())}
            />
          </Row>
        ) : (
          <ProgressBar value={progress} label={words('uploading')} />
        )}
        {picker.notice}
        {cover && <FilePreview file={cover.file} />}
      </Column>
    </Field>
  );
  return { field, upload };
}

interface Props {
  group: LocatedClass;
  album?: Album;
  onClose: () => void;
  onCreated?: (album: Album) => void;
  /** Goes under the fields. */
  children?: ReactNode;
}

export function AlbumDialog({ group, album, onClose, onCreated, children }: Props) {
  const t = useT('gallery');
  const today = useToday(group.location.timeZone);
  const [id] = useState(() => album?.id ?? uuid());
  const cover = useCover();
  const form = useForm({
    schema: albumFormSchema,
    defaults: { title: album?.title ?? '', wholeClass: album?.wholeClass ?? true, childIds: album?.childIds ?? [] },
    async onSubmit(body, seen) {
      const saved = album
        ? await change(galleryApi.update, { params: { id }, body: { ...body, seen } })
        : await change(galleryApi.create, {
            body: { ...body, id, classId: group.id, coverMediaId: await cover.upload() },
          });
      onClose();
      onCreated?.(saved);
    },
  });
  const wholeClass = form.watch('wholeClass') ?? true;

  return (
    <FormDialog title={t(album ? 'editAlbum' : 'newAlbum')} form={form} onClose={onClose}>
      <FormText form={form} name="title" label={t('title')} autoFocus={!album} />
      <FormField form={form} name="childIds">
        {({ value: childIds = [], onChange, error }) => (
          <AudiencePicker
            classId={group.id}
            today={today}
            value={{ wholeClass, childIds }}
            error={error}
            onChange={(audience) => {
              form.setValue('wholeClass', audience.wholeClass, { shouldDirty: true });
              onChange(audience.childIds);
            }}
          />
        )}
      </FormField>
      {!album && cover.field}
      {children}
    </FormDialog>
  );
}
