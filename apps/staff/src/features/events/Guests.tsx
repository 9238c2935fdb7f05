import { eventsApi } from '@rollbook/core/events/api';
import type { Answer } from '@rollbook/core/events/schema';
import { useState } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';

const AT_A_TIME = 40;

/** The parents who gave one answer, or none, with their children. */
export function Guests({ eventId, answer }: { eventId: string; answer: Answer | null }) {
  const t = useT('events');
  const more = useT('calendar');
  const formats = useFormats();
  const [shown, setShown] = useState(AT_A_TIME);
  const query = useApi(eventsApi.guests, { params: { id: eventId } });
  const guests = query.data?.items
    .filter((guest) => guest.answer === answer)
    .sort((a, b) => formats.compare(a.name, b.name));
  if (!guests) return <LoadState query={query} />;
  if (guests.length === 0) return <Text color="hint">{t('nobody')}</Text>;
  return (
    <Column gap="sm">
      <Column role="list" gap="sm">
        {guests.slice(0, shown).map(({ parentId, name, childNames }) => (
          <View key={parentId} role="listitem">
            <Text variant="strong">{name}</Text>
            <Text variant="small">{childNames.join(', ')}</Text>
          </View>
        ))}
      </Column>
      {guests.length > shown && (
        <Button
          kind="plain"
          label={more('more', { left: guests.length - shown })}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Column>
  );
}
