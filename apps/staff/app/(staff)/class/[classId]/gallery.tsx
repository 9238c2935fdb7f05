import { useLocalSearchParams } from 'expo-router';
import { GalleryScreen } from '@/src/features/gallery/GalleryScreen';
import { WithClass } from '@/src/features/shell/ClassScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function GalleryRoute() {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return (
    <Only module="gallery">
      <WithClass classId={classId}>{(group) => <GalleryScreen key={group.id} group={group} />}</WithClass>
    </Only>
  );
}
