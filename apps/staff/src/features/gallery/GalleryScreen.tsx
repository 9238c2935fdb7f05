import imageMultiple from '@iconify-icons/mdi/image-multiple-outline';
import plus from '@iconify-icons/mdi/plus';
import { galleryApi } from '@rollbook/core/gallery/api';
import type { Album } from '@rollbook/core/gallery/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { cardStyle } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useAudienceText } from '@/src/features/audience/AudiencePicker';
import { ClassScreen } from '@/src/features/frame/ClassScreen';
import { shownOf } from '@/src/features/media/shown';
import { Thumbnail } from '@/src/features/media/Thumbnail';
import { useT } from '@/src/locales/language';
import { usePagedApi } from '@/src/services/queries';
import type { LocatedClass } from '@/src/state/workspace';
import { colors, space } from '@/src/theme/tokens';
import { AlbumDialog } from './AlbumDialog';
import { Tiles } from './Tiles';
import { useUploads } from './uploads';

const open = ({ id }: Album) => router.push(`/album/${id}`);

function AlbumCard({ album }: { album: Album }) {
  const words = useT('media');
  const pending = useT('common')('pending');
  const count = useT('albumWords')('items', { count: album.mediaIds.length });
  const audience = useAudienceText()(album);
  const uploads = useUploads(album.id);
  const failed = uploads.some((each) => each.fault);
  return (
    <Touch onPress={() => open(album)} style={[cardStyle, styles.card]}>
      <View style={styles.cover}>
        {album.cover ? (
          <Thumbnail item={shownOf(album.cover)} />
        ) : (
          <Icon icon={imageMultiple} size={40} color="bronze" />
        )}
      </View>
      <Column gap="xs" style={styles.texts}>
        <Text variant="row" numberOfLines={2}>
          {album.title}
        </Text>
        <Text variant="small">{`${count}\n${audience}`}</Text>
        {uploads.length > 0 && (
          <Row>
            <Pill tone={failed ? 'bad' : 'waiting'} label={failed ? words('failed') : pending} />
          </Row>
        )}
      </Column>
    </Touch>
  );
}

export function GalleryScreen({ group }: { group: LocatedClass }) {
  const t = useT('gallery');
  const query = usePagedApi(galleryApi.list, { query: { classId: group.id } });
  const [adding, setAdding] = useState(false);
  const Actions = useWide() ? Row : Column;
  const add = !group.archived && <Button icon={plus} label={t('newAlbum')} onPress={() => setAdding(true)} />;
  return (
    <ClassScreen group={group} tab="gallery">
      <Loaded query={query}>
        {(albums) =>
          albums.length === 0 ? (
            <EmptyState icon={imageMultiple} text={t('noAlbums')}>
              {add}
            </EmptyState>
          ) : (
            <>
              {add && <Actions>{add}</Actions>}
              <Tiles fewest={2} width={230}>
                {albums.map((album) => (
                  <AlbumCard key={album.id} album={album} />
                ))}
              </Tiles>
              {query.hasNextPage && (
                <Button
                  kind="secondary"
                  label={t('older')}
                  busy={query.isFetching}
                  onPress={() => void query.fetchNextPage()}
                />
              )}
            </>
          )
        }
      </Loaded>
      {adding && <AlbumDialog group={group} onClose={() => setAdding(false)} onCreated={open} />}
    </ClassScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden' },
  cover: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  texts: { padding: space.md },
});
