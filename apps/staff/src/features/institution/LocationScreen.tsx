import pencil from '@iconify-icons/mdi/pencil-outline';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Closures } from '@/src/features/closures/Closures';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { chooseLocation, useWorkspace } from '@/src/state/workspace';
import { LocationDialog } from './LocationDialog';

export function LocationScreen({ locationId }: { locationId: string }) {
  const t = useT('locations');
  const formats = useFormats();
  const location = useWorkspace().locations.find((each) => each.id === locationId);
  const [editing, setEditing] = useState(false);
  useEffect(() => chooseLocation(locationId), [locationId]);
  if (!location) return <Redirect href="/location" />;
  return (
    <StaffScreen narrow title={location.name} parent="/location">
      <Card label={t('openWeekdays')} title={location.openWeekdays.map((day) => formats.weekday(day)).join(', ')}>
        <Text>{`${t('timeZone')}: ${location.timeZone}`}</Text>
        <Button kind="secondary" icon={pencil} label={t('edit')} onPress={() => setEditing(true)} />
      </Card>
      <Closures location={location} />
      {editing && <LocationDialog location={location} onClose={() => setEditing(false)} />}
    </StaffScreen>
  );
}
