import holiday from '@iconify-icons/mdi/beach';
import lesson from '@iconify-icons/mdi/book-open-outline';
import event from '@iconify-icons/mdi/star';

/** How each of a day's lists is drawn. The icon tells them apart without colour. */
export const KINDS = {
  closures: { label: 'holiday', icon: holiday, ink: 'bad', tint: 'badTint' },
  events: { label: 'event', icon: event, ink: 'good', tint: 'goodTint' },
  slots: { label: 'lessons', icon: lesson, ink: 'bronze', tint: 'inset' },
} as const;

export type Kind = keyof typeof KINDS;
