import plus from '@iconify-icons/mdi/plus';
import { closuresApi } from '@rollbook/core/closures/api';
import type { Closure } from '@rollbook/core/closures/schema';
import type { Location } from '@rollbook/core/institution/schema';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { ClosureDialog } from './ClosureDialog';

/** A location's closures with their editor, for managers. */
export function Closures({ location }: { location: Location }) {
  const t = useT('closures');
  const formats = useFormats();
  const today = useToday(location.timeZone);
  const query = useApi(closuresApi.list, { query: { locationId: location.id } });
  const [editing, setEditing] = useState<{ closure?: Closure }>();
  const ahead = query.data?.items.filter((closure) => closure.to >= today);
  const past = query.data?.items.filter((closure) => closure.to < today).reverse() ?? [];
  const row = (closure: Closure) => (
    <ListRow
      inset
      key={closure.id}
      title={closure.name}
      detail={formats.range(closure, 'medium')}
      onPress={() => setEditing({ closure })}
    />
  );
  return (
    <>
      <LoadState query={query} />
      {ahead && (
        <Card label={t('title')}>
          {ahead.length > 0 ? ahead.map(row) : <Text>{t('empty')}</Text>}
          <Button icon={plus} label={t('add')} onPress={() => setEditing({})} />
        </Card>
      )}
      {past.length > 0 && <Card label={t('past')}>{past.map(row)}</Card>}
      {editing && (
        <ClosureDialog {...editing} locationId={location.id} today={today} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
