import bell from '@iconify-icons/mdi/bell-outline';
import checkCircle from '@iconify-icons/mdi/check-circle';
import closeCircle from '@iconify-icons/mdi/close-circle';
import helpCircle from '@iconify-icons/mdi/help-circle';
import { eventsApi } from '@rollbook/core/events/api';
import { takesAnswers } from '@rollbook/core/events/rules';
import type { EventDetail, FollowUp } from '@rollbook/core/events/schema';
import { deadlineText } from '@rollbook/core/events/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useAction } from '@/components/ui/useAction';
import { useFormats, useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { change } from '@/src/services/queries';
import { useClock } from '@/src/state/clock';
import { colors, radii, space } from '@/src/theme/tokens';
import { Guests } from './Guests';

const COUNTS = [
  { key: 'yes', icon: checkCircle, color: 'good' },
  { key: 'no', icon: closeCircle, color: 'bad' },
  { key: 'noAnswer', icon: helpCircle, color: 'waiting' },
] as const;

/** The deadline, the follow-up, and the counts, of which each opens its names. */
export function Answers({ event }: { event: EventDetail }) {
  const t = useT('events');
  const words = useT('eventWords');
  const notEmailed = useT('common')('notEmailed');
  const formats = useFormats();
  const open = useClock((now) => takesAnswers(event, now));
  const { run, busy, failure } = useAction();
  const [followUp, setFollowUp] = useState<FollowUp>();
  const [listed, setListed] = useAddressState('answer', z.enum(COUNTS.map(({ key }) => key)), 'yes');
  const { counts, remindedAt } = event;
  const remind = async () => setFollowUp(await change(eventsApi.remind, { params: { id: event.id } }));
  const outcome = ({ sent, emailed }: FollowUp) =>
    `${t('sent', { count: sent })} ${emailed > 0 ? t('emailed', { count: emailed }) : `${notEmailed}.`}`;

  return (
    <Card title={t('invited', { count: counts.yes + counts.no + counts.noAnswer })}>
      <Text>{deadlineText(event, open, formats.language)}</Text>
      {event.notEmailed > 0 && <Callout text={t('notEmailed', { total: event.notEmailed })} />}
      {event.editable && (
        <Button
          icon={bell}
          label={t('remind')}
          busy={busy}
          disabled={!open || counts.noAnswer === 0}
          onPress={() => run(remind)}
        />
      )}
      {followUp && <Callout tone="good" text={outcome(followUp)} />}
      {failure}
      {remindedAt && (
        <Text variant="small">
          {t('lastReminder', { when: formats.instant(remindedAt, 'dateTime', event.timeZone) })}
        </Text>
      )}
      <Row wrap>
        {COUNTS.map(({ key, icon, color }) => (
          <Touch
            key={key}
            selected={key === listed}
            onPress={() => setListed(key)}
            style={[styles.count, key === listed && styles.listed]}
          >
            <Icon icon={icon} color={key === listed ? 'brightGold' : color} />
            <Text variant="row" color={key === listed ? 'brightGold' : 'navy'}>{`${words(key)} ${counts[key]}`}</Text>
          </Touch>
        ))}
      </Row>
      <Guests key={listed} eventId={event.id} answer={listed === 'noAnswer' ? null : listed} />
    </Card>
  );
}

const styles = StyleSheet.create({
  listed: { backgroundColor: colors.navy },
  count: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
});
