import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

export function InstitutionCard() {
  const t = useT('settings');
  const label = useT('accounts')('institution');
  return (
    <Card label={label} title={useWorkspace().institution.name}>
      <ListRow inset icon={mapMarker} title={t('locations')} onPress={() => router.push('/location')} />
    </Card>
  );
}
