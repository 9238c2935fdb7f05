import { UnsentUploads } from '@/src/features/gallery/UploadList';
import { UnsentGrades } from '@/src/features/gradebook/Unsaved';
import { UnsentPosts } from '@/src/features/newsfeed/FailedPosts';

/** What the sync screen lists beside attendance. */
export const UnsentWork = () => (
  <>
    <UnsentPosts />
    <UnsentGrades />
    <UnsentUploads />
  </>
);
