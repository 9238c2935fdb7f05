import broadcast from '@iconify-icons/mdi/broadcast';
import calendarStar from '@iconify-icons/mdi/calendar-star';
import camera from '@iconify-icons/mdi/camera-outline';
import fileDocument from '@iconify-icons/mdi/file-document-outline';
import link from '@iconify-icons/mdi/link-variant';
import microphone from '@iconify-icons/mdi/microphone-outline';
import star from '@iconify-icons/mdi/star-outline';
import text from '@iconify-icons/mdi/text-long';
import video from '@iconify-icons/mdi/video-outline';
import type { PostType } from '@rollbook/core/newsfeed/schema';
import type { IconData } from '@/components/ui/Icon';

export const POST_ICONS: Record<PostType, IconData> = {
  text,
  link,
  audio: microphone,
  document: fileDocument,
  video,
  photo: camera,
  event: calendarStar,
  feedback: star,
  lessonLive: broadcast,
};
