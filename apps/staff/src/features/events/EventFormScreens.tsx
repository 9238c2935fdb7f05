import { eventsApi } from '@rollbook/core/events/api';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { StaffScreen } from '@/src/features/shell/StaffScreen';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useClasses } from '@/src/state/workspace';
import { EventForm } from './EventForm';
import { eventStrings } from './strings';

export function NewEventScreen({ classId }: { classId?: string }) {
  const t = useT(eventStrings);
  const ids = useClasses().map((each) => each.id);
  const chosen = ids.length === 1 ? ids : ids.filter((id) => id === classId);
  return (
    <StaffScreen narrow title={t('add')} parent="/events">
      {ids.length > 0 ? <EventForm classIds={chosen} /> : <EmptyState text={t('noClasses')} />}
    </StaffScreen>
  );
}

export function EditEventScreen({ id }: { id: string }) {
  const query = useApi(eventsApi.get, { params: { id } });
  // A copy from before this visit could undo a colleague's change.
  const [staleAt] = useState(query.dataUpdatedAt);
  const event = query.dataUpdatedAt === staleAt ? undefined : query.data;
  return (
    <StaffScreen narrow title={useT(eventStrings)('edit')} parent="/events">
      {event ? (
        <EventForm classIds={event.classIds} event={event} />
      ) : (
        <LoadState query={{ ...query, data: undefined }} />
      )}
    </StaffScreen>
  );
}
