import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import plus from '@iconify-icons/mdi/plus';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { LocationDialog } from './LocationDialog';

export function LocationsScreen() {
  const t = useT('locations');
  const formats = useFormats();
  const locations = [...useWorkspace().locations].sort((a, b) => formats.compare(a.name, b.name));
  const [adding, setAdding] = useState(false);
  return (
    <StaffScreen narrow title={t('title')} parent="/settings">
      <Text color="navy" center>
        {t('about')}
      </Text>
      {locations.map(({ id, name, timeZone }) => (
        <ListRow
          key={id}
          icon={mapMarker}
          title={name}
          detail={timeZone}
          onPress={() => router.push(`/location/${id}`)}
        />
      ))}
      <Button icon={plus} label={t('add')} onPress={() => setAdding(true)} />
      {adding && <LocationDialog onClose={() => setAdding(false)} />}
    </StaffScreen>
  );
}
