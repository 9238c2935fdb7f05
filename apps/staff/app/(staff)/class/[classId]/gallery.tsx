import { useLocalSearchParams } from 'expo-router';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { Only } from '@/src/features/frame/StaffScreen';
import { GalleryScreen } from '@/src/features/gallery/GalleryScreen';

export default function GalleryRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <Only module="gallery">
      <WithClass classId={classId}>{(group) => <GalleryScreen key={group.id} group={group} />}</WithClass>
    </Only>
  );
}
