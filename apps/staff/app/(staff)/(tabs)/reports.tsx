import { Only } from '@/src/features/frame/StaffScreen';
import { ReportsScreen } from '@/src/features/reports/ReportsScreen';

export default function Reports() {
  return (
    <Only module="reports" managerOnly>
      <ReportsScreen />
    </Only>
  );
}
