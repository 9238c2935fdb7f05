import { useLocalSearchParams } from 'expo-router';
import { EditEventScreen } from '@/src/features/events/EventFormScreens';
import { Only } from '@/src/features/frame/StaffScreen';

export default function EditEventRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <Only module="events">
      <EditEventScreen key={eventId} id={eventId} />
    </Only>
  );
}
