import { Only } from '@/src/features/shell/StaffScreen';
import { MembersScreen } from '@/src/features/staff/MembersScreen';

export default function StaffRoute() {
  return (
    <Only managerOnly>
      <MembersScreen />
    </Only>
  );
}
