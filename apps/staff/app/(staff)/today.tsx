import { TodayScreen } from '@/src/features/attendance/today/TodayScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function TodayRoute() {
  return (
    <Only module="attendance">
      <TodayScreen parent="/attendance" />
    </Only>
  );
}
