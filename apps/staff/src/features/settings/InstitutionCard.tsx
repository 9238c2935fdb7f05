import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { router } from 'expo-router';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { InstitutionDialog } from './InstitutionDialog';

export function InstitutionCard() {
  const t = useT('settings');
  const label = useT('accounts')('institution');
  const [editing, setEditing] = useState(false);
  return (
    <Card label={label} title={useWorkspace().institution.name}>
      <ListRow inset icon={pencil} title={t('nameAndCurrency')} onPress={() => setEditing(true)} />
      <ListRow inset icon={mapMarker} title={t('locations')} onPress={() => router.push('/location')} />
      {editing && <InstitutionDialog onClose={() => setEditing(false)} />}
    </Card>
  );
}
