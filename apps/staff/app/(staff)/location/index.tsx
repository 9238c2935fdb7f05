import { Only } from '@/src/features/frame/StaffScreen';
import { LocationsScreen } from '@/src/features/institution/LocationsScreen';

export default function LocationsRoute() {
  return (
    <Only managerOnly>
      <LocationsScreen />
    </Only>
  );
}
