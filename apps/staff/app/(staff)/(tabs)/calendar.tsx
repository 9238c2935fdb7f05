import { CalendarScreen } from '@/src/features/calendar/CalendarScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function CalendarRoute() {
  return (
    <Only module="calendar">
      <CalendarScreen />
    </Only>
  );
}
