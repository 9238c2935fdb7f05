import { InvoicesScreen } from '@/src/features/billing/InvoicesScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function InvoicesRoute() {
  return (
    <Only module="billing" managerOnly>
      <InvoicesScreen />
    </Only>
  );
}
