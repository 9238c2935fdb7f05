import { useLocalSearchParams } from 'expo-router';
import { NewEventScreen } from '@/src/features/events/EventFormScreens';
import { Only } from '@/src/features/frame/StaffScreen';

export default function NewEventRoute() {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return (
    <Only module="events">
      <NewEventScreen classId={classId} />
    </Only>
  );
}
