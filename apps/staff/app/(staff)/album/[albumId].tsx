import { useLocalSearchParams } from 'expo-router';
import { AlbumScreen } from '@/src/features/gallery/AlbumScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function AlbumRoute() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  return (
    <Only module="gallery">
      <AlbumScreen key={albumId} albumId={albumId} />
    </Only>
  );
}
