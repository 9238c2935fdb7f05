import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { space } from '@/src/theme/tokens';
import type { RegisterView } from '../sync/hooks';
import { useJustDecided } from './decisions';
import { isWaiting, listRequests } from './listed';
import { RequestCard } from './RequestCard';
import { RequestPills } from './RequestSummary';

/** A class's waiting requests, on top of its register. Only the soonest is open at first, to leave the children room. */
export function WaitingRequests({ register }: { register: RegisterView }) {
  const t = useT('requests');
  const [expanded, setExpanded] = useState(false);
  const wide = useWide();
  const justDecided = useJustDecided();
  const listed = useMemo(() => listRequests([register]), [register]);
  const waiting = listed.filter((each) => isWaiting(each, justDecided));
  const unsent = listed.filter((each) => each.pending && !isWaiting(each, justDecided));
  if (waiting.length + unsent.length === 0) return null;

  return (
    <Column gap="sm">
      {(expanded ? waiting : waiting.slice(0, 1)).map(({ request, childName, pending }) => (
        <RequestCard key={request.id} request={request} childName={childName} pending={pending} flat={wide} />
      ))}
      {waiting.length > 1 && (
        <Button
          kind="secondary"
          aria-expanded={expanded}
          label={expanded ? t('showFewer') : t('showMore', { count: waiting.length - 1 })}
          onPress={() => setExpanded(!expanded)}
        />
      )}
      {unsent.length > 0 && (
        <Card style={styles.unsent}>
          {unsent.map(({ request, childName }) => (
            <View key={request.id} role="group" aria-label={`${t('request')}: ${childName}`}>
              <Row wrap spread>
                <Text color="navy">{childName}</Text>
                <RequestPills request={request} pending />
              </Row>
            </View>
          ))}
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ unsent: { paddingVertical: space.sm, paddingHorizontal: 14, gap: space.xs } });
