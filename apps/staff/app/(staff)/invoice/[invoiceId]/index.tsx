import { useLocalSearchParams } from 'expo-router';
import { InvoiceScreen } from '@/src/features/billing/InvoiceScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function InvoiceRoute() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return (
    <Only module="billing" managerOnly>
      <InvoiceScreen key={invoiceId} id={invoiceId} />
    </Only>
  );
}
