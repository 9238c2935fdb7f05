import { FeedScreen } from '@/src/features/newsfeed/FeedScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function NewsfeedRoute() {
  return (
    <Only module="newsfeed">
      <FeedScreen />
    </Only>
  );
}
