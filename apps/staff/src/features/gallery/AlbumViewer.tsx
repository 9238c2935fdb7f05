import star from '@iconify-icons/mdi/star-outline';
import trash from '@iconify-icons/mdi/trash-can-outline';
import { galleryApi } from '@rollbook/core/gallery/api';
import type { Album } from '@rollbook/core/gallery/schema';
import type { Media } from '@rollbook/core/media/schema';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { shownOf } from '@/src/features/media/shown';
import { Viewer } from '@/src/features/media/Viewer';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';

interface Props {
  album: Album & { media: Media[] };
  startId: string;
  onClose: () => void;
}

export function AlbumViewer({ album: { id, media, coverMediaId }, startId, onClose }: Props) {
  const t = useT('gallery');
  const deleteLabel = useT('common')('delete');
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  // By id, so that a colleague's change to the album never puts another item under Delete.
  const [mediaId, setMediaId] = useState(startId);
  const index = media.findIndex((each) => each.id === mediaId);
  const isCover = mediaId === coverMediaId;

  async function remove() {
    if (!(await confirm({ title: t('deleteItem'), text: t('deleteText'), action: deleteLabel, danger: true }))) return;
    await change(galleryApi.removeItem, { params: { id, mediaId } });
    const neighbour = media[index + 1] ?? media[index - 1];
    if (neighbour) setMediaId(neighbour.id);
    else onClose();
  }

  const makeCover = () => change(galleryApi.update, { params: { id }, body: { coverMediaId: mediaId } });

  return (
    <Viewer
      items={media.map(shownOf)}
      index={index}
      onMove={(to) => setMediaId(media[to]?.id ?? mediaId)}
      onClose={onClose}
    >
      {failure}
      {media[index]?.kind === 'image' && (
        <Button
          kind="secondary"
          icon={star}
          label={t(isCover ? 'cover' : 'makeCover')}
          disabled={busy || isCover}
          onPress={() => run(makeCover)}
        />
      )}
      <Button kind="danger" icon={trash} label={deleteLabel} disabled={busy} onPress={() => run(remove)} />
      {question}
    </Viewer>
  );
}
