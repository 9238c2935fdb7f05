import { LocationsScreen } from '@/src/features/institution/LocationsScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function LocationsRoute() {
  return (
    <Only managerOnly>
      <LocationsScreen />
    </Only>
  );
}
