import { DeletionRequestsScreen } from '@/src/features/deletion/DeletionRequestsScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function DeletionRequestsRoute() {
  return (
    <Only managerOnly>
      <DeletionRequestsScreen />
    </Only>
  );
}
