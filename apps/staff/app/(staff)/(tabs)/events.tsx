import { EventsScreen } from '@/src/features/events/EventsScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function EventsRoute() {
  return (
    <Only module="events">
      <EventsScreen />
    </Only>
  );
}
