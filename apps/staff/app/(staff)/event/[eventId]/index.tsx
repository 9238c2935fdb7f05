import { useLocalSearchParams } from 'expo-router';
import { EventScreen } from '@/src/features/events/EventScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function EventRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <Only module="events">
      <EventScreen key={eventId} id={eventId} />
    </Only>
  );
}
