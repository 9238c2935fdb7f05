import { ContactsScreen } from '@/src/features/contacts/ContactsScreen';
import { Only } from '@/src/features/frame/StaffScreen';

export default function ContactsRoute() {
  return (
    <Only managerOnly>
      <ContactsScreen />
    </Only>
  );
}
