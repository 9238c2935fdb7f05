import { RequestsScreen } from '@/src/features/attendance/requests/RequestsScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function Requests() {
  return (
    <Only module="attendance">
      <RequestsScreen />
    </Only>
  );
}
