import { useLocalSearchParams } from 'expo-router';
import { LocationScreen } from '@/src/features/institution/LocationScreen';
import { Only } from '@/src/features/shell/StaffScreen';

export default function LocationRoute() {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  return (
    <Only managerOnly>
      <LocationScreen locationId={locationId} />
    </Only>
  );
}
