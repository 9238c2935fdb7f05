import { Only } from '@/src/features/frame/StaffScreen';
import { MembersScreen } from '@/src/features/staff/MembersScreen';

export default function StaffRoute() {
  return (
    <Only managerOnly>
      <MembersScreen />
    </Only>
  );
}
