import { chatApi } from '@rollbook/core/chat/api';
import type { SmsResult, Thread } from '@rollbook/core/chat/schema';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MailPill } from '@/components/ui/MailPill';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { refetch } from '@/src/services/queries';
import { space, type Tone } from '@/src/theme/tokens';

const TONES: Partial<Record<SmsResult['status'], Tone>> = { sent: 'good', queued: 'waiting' };

function SmsPill({ result: { status, detail } }: { result: SmsResult }) {
  return <Pill tone={TONES[status] ?? 'bad'} label={useT('chat')(detail ?? status)} />;
}

function EarlierSms({ result }: { result: SmsResult }) {
  const t = useT('chat');
  return (
    <Row wrap>
      <Text variant="small">{t('earlierNumber', { phone: result.phone })}</Text>
      <SmsPill result={result} />
    </Row>
  );
}

function ParentRecord({ thread, parent }: { thread: Thread; parent: Thread['parents'][number] }) {
  const t = useT('chat');
  const { run, busy, failure } = useAction();
  const present = thread.results.find(({ phone }) => phone === parent.phone);
  const earlier = thread.results.filter(({ parentId, phone }) => parentId === parent.id && phone !== parent.phone);
  // Also after a failure, since the SMS may have gone although the answer was lost.
  const resend = () =>
    request(chatApi.resendSms, { params: { id: thread.id }, body: { parentId: parent.id } }).finally(() =>
      refetch(chatApi.get),
    );
  return (
    <Column gap="xs" role="group" aria-label={parent.name} aria-live="polite">
      <Text variant="strong">{parent.name}</Text>
      {earlier.map((result) => (
        <EarlierSms key={result.phone} result={result} />
      ))}
      <Row wrap gap="xs">
        {present ? (
          <SmsPill result={present} />
        ) : (
          <Pill tone={parent.mail === 'sent' ? 'neutral' : 'bad'} label={t(parent.phone ? 'noSms' : 'noPhone')} />
        )}
        <MailPill state={parent.mail} />
      </Row>
      {parent.canResend && failure}
      {parent.canResend && (
        <Button kind="secondary" label={t('resend')} busy={busy} onPress={() => run(resend)} style={styles.resend} />
      )}
    </Column>
  );
}

/** What became of the emergency's SMS and mail. An SMS stays with the number that it was written to. */
export function AlertRecord({ thread }: { thread: Thread }) {
  const { parents, results } = thread;
  const toFormerContacts = results.filter((result) =>
    parents.every(({ id, phone }) => id !== result.parentId && phone !== result.phone),
  );
  return (
    <Card style={styles.card}>
      {parents.map((parent) => (
        <ParentRecord key={parent.id} thread={thread} parent={parent} />
      ))}
      {toFormerContacts.map((result) => (
        <EarlierSms key={result.phone} result={result} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md }, resend: { alignSelf: 'flex-start' } });
