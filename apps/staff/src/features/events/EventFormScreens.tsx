import { eventsApi } from '@rollbook/core/events/api';
import { LoadState } from '@/components/ui/Loaded';
import { NeedsClass } from '@/src/features/classes/NeedsClass';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useApi, useFresh } from '@/src/services/queries';
import { useClasses } from '@/src/state/workspace';
import { EventForm } from './EventForm';

export function NewEventScreen({ classId }: { classId?: string }) {
  const t = useT('events');
  const ids = useClasses().map((each) => each.id);
  const chosen = ids.length === 1 ? ids : ids.filter((id) => id === classId);
  return (
    <StaffScreen narrow title={t('add')} parent="/events">
      <NeedsClass>
        <EventForm classIds={chosen} />
      </NeedsClass>
    </StaffScreen>
  );
}

export function EditEventScreen({ id }: { id: string }) {
  const query = useFresh(useApi(eventsApi.get, { params: { id } }));
  const event = query.data;
  return (
    <StaffScreen narrow title={useT('events')('edit')} parent="/events">
      {event ? <EventForm classIds={event.classIds} event={event} /> : <LoadState query={query} />}
    </StaffScreen>
  );
}
