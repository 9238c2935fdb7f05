import { RequestsScreen } from '@/src/features/requests/RequestsScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function Requests() {
  return (
    <Only module="attendance">
      <RequestsScreen />
    </Only>
  );
}
