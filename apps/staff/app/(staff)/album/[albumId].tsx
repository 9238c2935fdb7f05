import { useLocalSearchParams } from 'expo-router';
import { Only } from '@/src/features/frame/StaffScreen';
import { AlbumScreen } from '@/src/features/gallery/AlbumScreen';

export default function AlbumRoute() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  return (
    <Only module="gallery">
      <AlbumScreen key={albumId} albumId={albumId} />
    </Only>
  );
}
