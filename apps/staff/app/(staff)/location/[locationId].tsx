import { useLocalSearchParams } from 'expo-router';
import { Only } from '@/src/features/frame/StaffScreen';
import { LocationScreen } from '@/src/features/institution/LocationScreen';

export default function LocationRoute() {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  return (
    <Only managerOnly>
      <LocationScreen locationId={locationId} />
    </Only>
  );
}
