import inbox from '@iconify-icons/mdi/inbox-outline';
import phone from '@iconify-icons/mdi/phone-outline';
import { useMemo, useState } from 'react';
import { Grid, Row } from '@/components/layout/Flex';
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
import { useJustDecided } from './decisions';
import { isWaiting, listRequests, type Listed } from './listed';
import { PhonedRequestDialog } from './PhonedRequestDialog';
import { RequestCard } from './RequestCard';

const PAGE = 20;

/** Unsent decisions come first, then the latest. */
const recency = ({ request, pending }: Listed) => `${Number(pending)} ${request.decidedAt ?? request.createdAt}`;

/** A child who moved is in two registers. */
const childrenOf = (registers: RegisterView[]) => [
  ...new Map(registers.flatMap((register) => register.children).map((child) => [child.id, child])).values(),
];

function Cards({ listed }: { listed: Listed[] }) {
  const t = useT('requests');
  const classes = useClasses();
  const [shown, setShown] = useState(PAGE);
  const more = Math.min(PAGE, listed.length - shown);
  return (
    <>
      <Grid>
        {listed.slice(0, shown).map(({ classId, ...card }) => (
          <RequestCard key={card.request.id} {...card} label={classes.find(({ id }) => id === classId)?.name} />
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
  const justDecided = useJustDecided();
  const listed = useMemo(() => listRequests(registers), [registers]);
  const waiting = listed.filter((each) => isWaiting(each, justDecided));
  const decided = listed
    .filter((each) => !isWaiting(each, justDecided))
    .sort((a, b) => (recency(a) < recency(b) ? 1 : -1));
  return (
    <>
      {waiting.length > 0 ? <Cards listed={waiting} /> : <EmptyState icon={inbox} text={t('noneWaiting')} />}
      {decided.length > 0 && (
        <>
          <Text variant="heading" level={2}>
            {t('recent')}
          </Text>
          <Cards listed={decided} />
        </>
      )}
    </>
  );
}

/** Every request of the location. It reads the device's copies of the registers, so it works offline. */
export function RequestsScreen() {
  const t = useT('requests');
  const classIds = useClasses().map(({ id }) => id);
  const query = useRegisters(classIds, useToday(useLocation().timeZone));
  const children = useMemo(() => childrenOf(query.data ?? []), [query.data]);
  const [recording, setRecording] = useState(false);
  const footer = children.length > 0 && (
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
      <Loaded query={query}>{(registers) => <Lists registers={registers} />}</Loaded>
      {recording && <PhonedRequestDialog register={{ children }} onClose={() => setRecording(false)} />}
    </StaffScreen>
  );
}
