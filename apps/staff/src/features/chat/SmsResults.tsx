import type { SmsResult, Thread } from '@rollbook/core/chat/schema';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Contacts } from '@/src/features/contacts/Contacts';
import { useT } from '@/src/locales/language';
import { colors, space, type Tone } from '@/src/theme/tokens';

const TONES: Partial<Record<SmsResult['status'] | 'noPhone', Tone>> = { sent: 'good', queued: 'waiting' };

/** Each parent's number to call, beside what became of that parent's SMS. One sent to an earlier number is not counted. */
export function SmsResults({ thread: { parents, results } }: { thread: Thread }) {
  const t = useT('chat');
  const words = useT('chatWords');
  return (
    <Card style={styles.card}>
      <Text variant="label" level={2} color="bad">
        {words('urgent')}
      </Text>
      {parents.map((parent) => {
        const result = results.find(({ phone }) => phone === parent.phone);
        const status = parent.phone ? (result?.status ?? 'noGateway') : 'noPhone';
        return (
          <Row wrap key={parent.id} role="group" aria-label={parent.name} aria-live="polite">
            {parent.phone ? (
              <Contacts contacts={[{ ...parent, email: null }]} />
            ) : (
              <Text color="navy">{parent.name}</Text>
            )}
            <Pill tone={TONES[status] ?? 'bad'} label={t(status)} />
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.sm, borderColor: colors.bad } });
