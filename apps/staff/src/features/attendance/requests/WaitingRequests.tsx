import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { space } from '@/src/theme/tokens';
import type { RegisterView } from '../sync/hooks';
import { ApproveSeveralButton } from './ApproveSeveralButton';
import { useJustDecided } from './decisions';
import { isWaiting, listRequests, type Listed } from './listed';
import { RequestCard } from './RequestCard';
import { RequestRow } from './RequestRow';
import { RequestPills } from './RequestSummary';
import { useRequestDialogs } from './useRequestDialogs';

function Unsent({ listed }: { listed: Listed[] }) {
  const t = useT('requests');
  return (
    <Card style={styles.unsent}>
      {listed.map(({ request, childName }) => (
        <View key={request.id} role="group" aria-label={`${t('request')}: ${childName}`}>
          <Row wrap spread>
            <Text color="navy">{childName}</Text>
            <RequestPills request={request} pending />
          </Row>
        </View>
      ))}
    </Card>
  );
}

/** The requests that waited when it opened, in full. They keep their places as they are decided. */
function InFull({ listed, onClose }: { listed: Listed[]; onClose: () => void }) {
  const t = useT('requests');
  const [open, dialog] = useRequestDialogs();
  return (
    <Dialog title={t('title')} onClose={onClose}>
      <ApproveSeveralButton listed={listed} open={open} />
      {listed.map((each) => (
        <RequestCard key={each.request.id} listed={each} open={open} />
      ))}
      {dialog}
    </Dialog>
  );
}

/** A class's waiting requests, on top of its register. Only the soonest shows, to leave the children room. */
export function WaitingRequests({ register }: { register: RegisterView }) {
  const [readIds, setReadIds] = useState<string[]>();
  const [open, dialog] = useRequestDialogs();
  const justDecided = useJustDecided();
  const listed = useMemo(() => listRequests([register]), [register]);
  const waiting = listed.filter((each) => isWaiting(each, justDecided));
  const unsent = listed.filter((each) => each.pending && !isWaiting(each, justDecided));
  const [soonest] = waiting;

  return (
    <>
      {waiting.length + unsent.length > 0 && (
        <Column gap="sm">
          {soonest && (
            <RequestRow
              key={soonest.request.id}
              listed={soonest}
              more={waiting.length - 1}
              onRead={() => setReadIds(waiting.map(({ request }) => request.id))}
              onReject={() => open({ kind: 'reject', listed: soonest })}
            />
          )}
          {unsent.length > 0 && <Unsent listed={unsent} />}
        </Column>
      )}
      {readIds && (
        <InFull
          listed={listed.filter(({ request }) => readIds.includes(request.id))}
          onClose={() => setReadIds(undefined)}
        />
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ unsent: { paddingVertical: space.sm, paddingHorizontal: 14, gap: space.xs } });
