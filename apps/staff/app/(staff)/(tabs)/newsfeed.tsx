import { Only } from '@/src/features/frame/StaffScreen';
import { FeedScreen } from '@/src/features/newsfeed/FeedScreen';

export default function NewsfeedRoute() {
  return (
    <Only module="newsfeed">
      <FeedScreen />
    </Only>
  );
}
