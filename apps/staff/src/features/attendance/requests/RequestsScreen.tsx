import inbox from '@iconify-icons/mdi/inbox-outline';
import phone from '@iconify-icons/mdi/phone-outline';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Grid, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useClasses, useLocation } from '@/src/state/workspace';
import { useRegisters, type RegisterView } from '../sync/hooks';
import { SyncNotices } from '../sync/SyncNotices';
import { SyncPill } from '../sync/SyncPill';
import { ApproveSeveralButton } from './ApproveSeveralButton';
import { useJustDecided } from './decisions';
import { isWaiting, listRequests, type Listed } from './listed';
import { PhonedRequestDialog } from './PhonedRequestDialog';
import { RequestCard } from './RequestCard';
import { useRequestDialogs, type OpenDialog } from './useRequestDialogs';

const PAGE = 20;

/** Unsent decisions come first, then the latest. */
const recency = ({ request, pending }: Listed) => `${Number(pending)} ${request.decidedAt ?? request.createdAt}`;

function Cards({ listed, open }: { listed: Listed[]; open: OpenDialog }) {
  const t = useT('requests');
  const classes = useClasses();
  const [shown, setShown] = useState(PAGE);
  const more = Math.min(PAGE, listed.length - shown);
  return (
    <>
      <Grid>
        {listed.slice(0, shown).map((each) => (
          <RequestCard
            key={each.request.id}
            listed={each}
            open={open}
            label={classes.find(({ id }) => id === each.classId)?.name}
          />
        ))}
      </Grid>
      {more > 0 && (
        <Button kind="secondary" label={t('showMore', { count: more })} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}

function Lists({ registers }: { registers: RegisterView[] }) {
  const t = useT('requests');
  const wide = useWide();
  const justDecided = useJustDecided();
  const [open, dialog] = useRequestDialogs();
  const listed = useMemo(() => listRequests(registers), [registers]);
  const waiting = listed.filter((each) => isWaiting(each, justDecided));
  const decided = listed
    .filter((each) => !isWaiting(each, justDecided))
    .sort((a, b) => (recency(a) < recency(b) ? 1 : -1));
  return (
    <>
      <ApproveSeveralButton listed={waiting} open={open} style={wide && styles.fitted} />
      {waiting.length > 0 ? (
        <Cards listed={waiting} open={open} />
      ) : (
        <EmptyState icon={inbox} text={t('noneWaiting')} />
      )}
      {decided.length > 0 && (
        <>
          <Text variant="heading" level={2}>
            {t('recent')}
          </Text>
          <Cards listed={decided} open={open} />
        </>
      )}
      {dialog}
    </>
  );
}

/** Every request of the location. It reads the device's copies of the registers, so it works offline. */
export function RequestsScreen() {
  const t = useT('requests');
  const classIds = useClasses().map(({ id }) => id);
  const query = useRegisters(classIds, useToday(useLocation().timeZone));
  const registers = query.data ?? [];
  const [recording, setRecording] = useState(false);
  const footer = registers.some((register) => register.children.length > 0) && (
    <Button grow icon={phone} label={t('phoned')} onPress={() => setRecording(true)} />
  );
  return (
    <StaffScreen title={t('title')} parent="/attendance" footer={footer}>
      <SyncNotices />
      <Row wrap spread>
        <Text variant="heading" level={2}>
          {t('waiting')}
        </Text>
        <SyncPill />
      </Row>
      <Loaded query={query}>{() => <Lists registers={registers} />}</Loaded>
      {recording && <PhonedRequestDialog register={registers} onClose={() => setRecording(false)} />}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({ fitted: { alignSelf: 'flex-start' } });
