import { InvoicesScreen } from '@/src/features/billing/InvoicesScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function InvoicesRoute() {
  return (
    <Only module="billing" managerOnly>
      <InvoicesScreen />
    </Only>
  );
}
