import accountGroup from '@iconify-icons/mdi/account-group-outline';
import clock from '@iconify-icons/mdi/clock-outline';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { eventsApi } from '@rollbook/core/events/api';
import type { EventDetail } from '@rollbook/core/events/schema';
import { whenText } from '@rollbook/core/events/text';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Icon, type IconData } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { unlessGone } from '@/src/backlog/gone';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useLanguage, useT } from '@/src/locales/language';
import { useEvent } from '@/src/services/events';
import { change, refetch, useApi } from '@/src/services/queries';
import { useWorkspace } from '@/src/state/workspace';
import { Answers } from './Answers';
import { useClassNames } from '@/src/features/audience/useClassNames';

function Fact({ icon, text }: { icon: IconData; text: string }) {
  return (
    <Row>
      <Icon icon={icon} color="bronze" />
      <Text style={styles.fact}>{text}</Text>
    </Row>
  );
}

function Details({ event }: { event: EventDetail }) {
  const t = useT('events');
  const language = useLanguage();
  const audience = useClassNames();
  const { id, title, place, description } = event;

  const deleteText = [t('deleteText'), event.notEmailed > 0 && t('notEmailed', { total: event.notEmailed })]
    .filter(Boolean)
    .join('\n\n');

  async function remove() {
    await change(eventsApi.remove, { params: { id } }).catch(unlessGone);
    goBack('/events');
  }

  return (
    <>
      <Card hero title={title}>
        <Fact icon={clock} text={whenText(event, language)} />
        {place && <Fact icon={mapMarker} text={place} />}
        <Fact icon={accountGroup} text={audience(event.classIds)} />
        {description && <Text variant="long">{description}</Text>}
      </Card>
      <Answers event={event} />
      {event.editable ? (
        <Card>
          <Button kind="secondary" icon={pencil} label={t('edit')} onPress={() => router.push(`/event/${id}/edit`)} />
          <DeleteButton title={t('deleteTitle', { title })} text={deleteText} onDelete={remove} />
        </Card>
      ) : (
        <Callout tone="neutral" text={t('shared')} />
      )}
    </>
  );
}

export function EventScreen({ id }: { id: string }) {
  const query = useApi(eventsApi.get, { params: { id } });
  // An answer is announced for each class of the event, and one of them is enough.
  const { classes } = useWorkspace();
  const followed = query.data?.classIds.find((classId) => classes.some((each) => each.id === classId));
  useEvent('rsvp.changed', ({ eventId, classId }) => {
    if (eventId === id && classId === (followed ?? classId))
      [eventsApi.get, eventsApi.guests].forEach((endpoint) => void refetch(endpoint));
  });
  return (
    <StaffScreen narrow title={useT('events')('event')} parent="/events">
      <Loaded query={query}>{(event) => <Details event={event} />}</Loaded>
    </StaffScreen>
  );
}

const styles = StyleSheet.create({ fact: { flex: 1 } });
