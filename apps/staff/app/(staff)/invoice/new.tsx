import { NewInvoiceScreen } from '@/src/features/billing/InvoiceForm';
import { Only } from '@/src/features/frame/StaffScreen';

export default function NewInvoiceRoute() {
  return (
    <Only module="billing" managerOnly>
      <NewInvoiceScreen />
    </Only>
  );
}
