import { isLive } from '@rollbook/core/attendance/records';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useFormats, useT } from '@/src/locales/language';
import { space } from '@/src/theme/tokens';
import { decide } from './decisions';
import { useZoneOf, type Listed } from './listed';
import { RequestLine, RequestPills } from './RequestSummary';
import type { OpenDialog } from './useRequestDialogs';

interface Props {
  listed: Listed;
  /** The capital line on top, such as the class's name. */
  label?: string;
  open: OpenDialog;
}

/** Who asked and when, and who decided and when. */
function Trail({ listed }: { listed: Listed }) {
  const t = useT('requests');
  const formats = useFormats();
  const timeZone = useZoneOf(listed);
  const { parentName, createdAt, approval, decidedByName, decidedAt, decisionNote } = listed.request;
  const timeOf = (at: string) => formats.instant(at, 'dateTime', timeZone);
  const asked = [parentName && t('askedBy', { name: parentName }), t('sentAt', { time: timeOf(createdAt) })];
  const decided = [decidedByName && t('decidedBy', { name: decidedByName }), decidedAt && timeOf(decidedAt)];
  const isDecided = approval === 'approved' || approval === 'rejected';
  return (
    <>
      <Text variant="small">{asked.filter(Boolean).join(' · ')}</Text>
      {isDecided && <Text variant="small">{decided.filter(Boolean).join(' · ')}</Text>}
      {isDecided && decisionNote ? <Text variant="long">{decisionNote}</Text> : null}
    </>
  );
}

/** A request in full, with all that staff can do to it. */
export function RequestCard({ listed, label, open }: Props) {
  const t = useT('requests');
  const { run, failure } = useAction();
  const { request, childName, pending } = listed;
  const { approval, note } = request;
  const approve = () => run(() => decide(request, 'approved'));
  const reject = () => open({ kind: 'reject', listed });
  const small = { kind: 'secondary', style: styles.button } as const;

  return (
    <Card role="group" aria-label={`${t('request')}: ${childName}`} style={styles.card}>
      <View>
        <Row wrap spread gap="xs">
          <Text variant="label">{label ?? t('request')}</Text>
          <RequestPills request={request} pending={pending} />
        </Row>
        <Text variant="row">{childName}</Text>
        <RequestLine listed={listed} />
        {note ? <Text variant="long">{note}</Text> : null}
        {request.continuesId ? <Text variant="small">{t('continues')}</Text> : null}
        <Trail listed={listed} />
      </View>
      {approval !== 'withdrawn' && (
        <Row wrap key={approval}>
          {approval === 'requested' && (
            <>
              <Button label={t('approve')} onPress={approve} style={styles.button} />
              <Button kind="danger" label={t('reject')} onPress={reject} style={styles.button} />
            </>
          )}
          {approval === 'approved' && <Button {...small} label={t('rejectInstead')} onPress={reject} />}
          {approval === 'rejected' && <Button {...small} label={t('approveInstead')} onPress={approve} />}
          {isLive(request) && (
            <Button {...small} label={t('change')} onPress={() => open({ kind: 'change', listed })} />
          )}
        </Row>
      )}
      {failure}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, paddingHorizontal: 14, gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
