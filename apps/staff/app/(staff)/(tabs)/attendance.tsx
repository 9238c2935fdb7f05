import { AttendanceTab } from '@/src/features/attendance/AttendanceTab';
import { Only } from '@/src/features/frame/StaffScreen';

export default function AttendanceRoute() {
  return (
    <Only module="attendance">
      <AttendanceTab />
    </Only>
  );
}
