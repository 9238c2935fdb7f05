import { useLocalSearchParams } from 'expo-router';
import { EditInvoiceScreen } from '@/src/features/billing/InvoiceForm';
import { Only } from '@/src/features/frame/StaffScreen';

export default function EditInvoiceRoute() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return (
    <Only module="billing" managerOnly>
      <EditInvoiceScreen key={invoiceId} id={invoiceId} />
    </Only>
  );
}
