import camera from '@iconify-icons/mdi/camera-outline';
import imageMultiple from '@iconify-icons/mdi/image-multiple-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import video from '@iconify-icons/mdi/video-outline';
import { galleryApi } from '@rollbook/core/gallery/api';
import { ALBUM_KINDS, MAX_ALBUM_ITEMS, type Album } from '@rollbook/core/gallery/schema';
import type { Media } from '@rollbook/core/media/schema';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadState } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Touch } from '@/components/ui/Touch';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { unlessGone } from '@/src/backlog/gone';
import { useAudienceText } from '@/src/features/audience/AudiencePicker';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import type { LocalFile } from '@/src/features/media/local-file';
import { shownOf } from '@/src/features/media/shown';
import { Thumbnail } from '@/src/features/media/Thumbnail';
import { usePicker } from '@/src/features/media/usePicker';
import { useFaultText, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { refetch, useApi } from '@/src/services/queries';
import type { LocatedClass } from '@/src/state/workspace';
import { colors, radii, sizes } from '@/src/theme/tokens';
import { AlbumDialog } from './AlbumDialog';
import { AlbumViewer } from './AlbumViewer';
import { Tiles } from './Tiles';
import { UploadList } from './UploadList';
import { addUploads, discard, useUploads } from './uploads';

function DeleteAlbum({ album: { id, classId, title }, onDone }: { album: Album; onDone: () => void }) {
  const t = useT('gallery');
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  const uploads = useUploads(id);
  async function remove() {
    const asked = { title: t('deleteTitle', { title }), text: t('deleteText'), action: t('deleteAlbum'), danger: true };
    if (!(await confirm(asked))) return;
    await request(galleryApi.remove, { params: { id } }).catch(unlessGone);
    await Promise.all(uploads.map(discard));
    void refetch(galleryApi.list);
    onDone();
    goBack(`/class/${classId}/gallery`);
  }
  return (
    <>
      <Button kind="danger" label={t('deleteAlbum')} busy={busy} onPress={() => run(remove)} />
      {failure}
      {question}
    </>
  );
}

/** Who sees the album, the ways to add to it, and what is on its way. */
function Adding({ album, group }: { album: Album; group: LocatedClass }) {
  const t = useT('gallery');
  const words = useT('media');
  const videoLabel = useT('mediaWords')('video');
  const faultText = useFaultText();
  const audience = useAudienceText()(album);
  const picker = usePicker();
  const uploads = useUploads(album.id);
  const grow = !useWide();
  const count = album.mediaIds.length;
  const room = MAX_ALBUM_ITEMS - count - uploads.length;
  const [notKept, setNotKept] = useState<unknown>();
  const add = (picking: Promise<LocalFile[]>) =>
    void picking.then((files) => addUploads(album, files)).then(setNotKept, setNotKept);
  return (
    <>
      <Card
        label={group.name}
        title={t('filled', { held: count, most: MAX_ALBUM_ITEMS })}
        aside={<Pill label={audience} />}
      >
        {room > 0 ? (
          <Row wrap>
            <Button
              grow={grow}
              kind="secondary"
              icon={camera}
              label={words('camera')}
              onPress={() => add(picker.camera())}
            />
            <Button
              grow={grow}
              kind="secondary"
              icon={video}
              label={videoLabel}
              onPress={() => add(picker.camera('video'))}
            />
            <Button
              grow={grow}
              icon={imageMultiple}
              label={words('library')}
              onPress={() => add(picker.library(ALBUM_KINDS, room))}
            />
          </Row>
        ) : (
          <Callout tone="neutral" text={faultText({ code: 'albumFull', values: { most: MAX_ALBUM_ITEMS } })} />
        )}
        {picker.notice}
        {notKept !== undefined && <Callout tone="bad" text={faultText(notKept)} />}
      </Card>
      <UploadList uploads={uploads} />
      {count + uploads.length === 0 && <EmptyState icon={imageMultiple} text={t('noItems')} />}
    </>
  );
}

interface Props {
  album: Album & { media: Media[] };
  group: LocatedClass;
  loadState: ReactNode;
}

function OpenAlbum({ album, group, loadState }: Props) {
  const t = useT('gallery');
  const words = useT('mediaWords');
  const [editing, setEditing] = useState(false);
  const [viewing, setViewing] = useState<string>();
  const edit = <IconButton on="gold" icon={pencil} label={t('editAlbum')} onPress={() => setEditing(true)} />;
  return (
    <StaffScreen title={album.title} parent="/classes" action={edit}>
      {loadState}
      <Adding album={album} group={group} />
      <Tiles fewest={3} width={170}>
        {album.media.map((media, at) => (
          <Touch
            key={media.id}
            aria-label={`${words(media.kind)} ${at + 1}`}
            onPress={() => setViewing(media.id)}
            style={styles.item}
          >
            <Thumbnail item={shownOf(media)} />
          </Touch>
        ))}
      </Tiles>
      {viewing && <AlbumViewer key={viewing} album={album} startId={viewing} onClose={() => setViewing(undefined)} />}
      {editing && (
        <AlbumDialog group={group} album={album} onClose={() => setEditing(false)}>
          <DeleteAlbum album={album} onDone={() => setEditing(false)} />
        </AlbumDialog>
      )}
    </StaffScreen>
  );
}

export function AlbumScreen({ albumId }: { albumId: string }) {
  const title = useT('menu')('gallery');
  const query = useApi(galleryApi.get, { params: { id: albumId } });
  const album = query.data;
  const uploads = useUploads(albumId);
  const loadState = <LoadState query={query} />;
  if (!album) {
    return (
      <StaffScreen title={title} parent="/classes">
        {loadState}
        <UploadList uploads={uploads} />
      </StaffScreen>
    );
  }
  return (
    <WithClass classId={album.classId}>
      {(group) => <OpenAlbum album={album} group={group} loadState={loadState} />}
    </WithClass>
  );
}

const styles = StyleSheet.create({
  item: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.row,
    borderWidth: sizes.rim,
    borderColor: colors.white,
    overflow: 'hidden',
  },
});
