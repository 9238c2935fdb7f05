import { ReportsScreen } from '@/src/features/reports/ReportsScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function Reports() {
  return (
    <Only module="reports" managerOnly>
      <ReportsScreen />
    </Only>
  );
}
