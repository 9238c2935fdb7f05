import type { AbsenceRequest } from '@rollbook/core/attendance/schema';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useFormats, useT } from '@/src/locales/language';
import { useLocation } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { decide } from './decisions';
import { RejectDialog } from './RejectDialog';
import { RequestLine, RequestPills } from './RequestSummary';

interface Props {
  request: AbsenceRequest;
  childName: string;
  /** Its decision is not on the server yet. */
  pending?: boolean;
  /** The capital line on top, such as the class's name. */
  label?: string;
  /** It spans a wide screen, so its lines run on. */
  flat?: boolean;
}

function Decision({ request: { decidedByName, decidedAt, decisionNote } }: { request: AbsenceRequest }) {
  const t = useT('requests');
  const formats = useFormats();
  const { timeZone } = useLocation();
  const who = decidedByName && t('decidedBy', { name: decidedByName });
  const when = decidedAt && formats.instant(decidedAt, 'dateTime', timeZone);
  return (
    <View style={styles.decision}>
      {who ? <Text variant="small">{who}</Text> : null}
      {when ? (
        <Text variant="small" color="hint">
          {when}
        </Text>
      ) : null}
      {decisionNote ? <Text variant="long">{decisionNote}</Text> : null}
    </View>
  );
}

export function RequestCard({ request, childName, pending, label, flat }: Props) {
  const t = useT('requests');
  const { run, failure } = useAction();
  const [rejecting, setRejecting] = useState<AbsenceRequest>();
  const approve = () => run(() => decide(request, 'approved'));
  const reject = () => setRejecting(request);
  const { approval, note, parentName } = request;

  return (
    <Card role="group" aria-label={`${t('request')}: ${childName}`} style={styles.card}>
      <Row wrap>
        <View style={styles.summary}>
          <Row wrap spread={!flat} gap={flat ? 'md' : 'xs'}>
            <Text variant="label">{label ?? t('request')}</Text>
            <RequestPills request={request} pending={pending} />
          </Row>
          <View style={flat && styles.runOn}>
            <Text variant="row">{childName}</Text>
            <RequestLine request={request} />
          </View>
          <View style={flat && styles.runOn}>
            {note ? (
              <Text variant="long" style={styles.note}>
                {note}
              </Text>
            ) : null}
            {parentName ? <Text variant="small">{t('askedBy', { name: parentName })}</Text> : null}
          </View>
        </View>
        {approval === 'requested' && (
          <Row style={styles.actions}>
            <Button label={t('approve')} onPress={approve} style={styles.half} />
            <Button kind="danger" label={t('reject')} onPress={reject} style={styles.half} />
          </Row>
        )}
        {(approval === 'approved' || approval === 'rejected') && (
          <Row wrap style={styles.actions}>
            <Decision request={request} />
            {approval === 'approved' ? (
              <Button kind="secondary" label={t('rejectInstead')} onPress={reject} />
            ) : (
              <Button kind="secondary" label={t('approveInstead')} onPress={approve} />
            )}
          </Row>
        )}
      </Row>
      {failure}
      {rejecting && <RejectDialog request={rejecting} childName={childName} onClose={() => setRejecting(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, paddingHorizontal: 14, gap: space.sm },
  // Side by side where the card is wide enough for both, else the buttons fill a line of their own.
  summary: { flexGrow: 20, flexShrink: 1, flexBasis: 380 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  runOn: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  note: { flexShrink: 1 },
  half: { flex: 1, paddingHorizontal: space.sm },
  decision: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
