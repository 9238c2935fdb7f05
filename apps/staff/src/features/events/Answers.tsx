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
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useFormats, useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { useClock } from '@/src/state/clock';
import { colors, radii, space } from '@/src/theme/tokens';

const COUNTS = [
  { key: 'yes', icon: checkCircle, color: 'good' },
  { key: 'no', icon: closeCircle, color: 'bad' },
  { key: 'noAnswer', icon: helpCircle, color: 'waiting' },
] as const;

/** The counts, the deadline and the follow-up. */
export function Answers({ event }: { event: EventDetail }) {
  const t = useT('events');
  const words = useT('eventWords');
  const notEmailed = useT('common')('notEmailed');
  const formats = useFormats();
  const open = useClock((now) => takesAnswers(event, now));
  const { run, busy, failure } = useAction();
  const [followUp, setFollowUp] = useState<FollowUp>();
  const { counts, remindedAt } = event;
  const remind = async () => setFollowUp(await change(eventsApi.remind, { params: { id: event.id } }));
  const outcome = ({ sent, emailed }: FollowUp) =>
    `${t('sent', { count: sent })} ${emailed > 0 ? t('emailed', { count: emailed }) : `${notEmailed}.`}`;

  return (
    <Card title={t('invited', { count: counts.yes + counts.no + counts.noAnswer })}>
      <Row wrap>
        {COUNTS.map(({ key, icon, color }) => (
          <Row key={key} accessible style={styles.count}>
            <Icon icon={icon} color={color} />
            <Text variant="heading">{`${words(key)} ${counts[key]}`}</Text>
          </Row>
        ))}
      </Row>
      <Text>{deadlineText(event, open, formats.language)}</Text>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, padding: space.md, borderRadius: radii.row, backgroundColor: colors.inset },
});
