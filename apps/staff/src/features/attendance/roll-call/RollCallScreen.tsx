import { ROLL_GROUPS, rollGroupOf, type RollGroup } from '@rollbook/core/attendance/roll-call/rules';
import type { ClassRow } from '@rollbook/core/attendance/today/location-day';
import { namesakesIn } from '@rollbook/core/children/names';
import type { Class } from '@rollbook/core/classes/schema';
import type { Location } from '@rollbook/core/institution/schema';
import { groupBy } from '@rollbook/core/shared/collections';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Loaded';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useClasses, useLocation, type LocatedClass } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { useDisputed } from '../sync/hooks';
import { SyncPill } from '../sync/SyncPill';
import { NotCounted } from '../today/NotCounted';
import { useClassesToday } from '../today/useClassesToday';
import { RollRow } from './RollRow';
import { useTicks } from './useTicks';

/** A group's heading, or one of its children. */
type Line = { group: RollGroup; size: number } | { group: RollGroup; row: ClassRow };

function Scopes({ classId }: { classId: string | undefined }) {
  const t = useT('common');
  const classes = useClasses();
  if (classes.length < 2) return null;
  return (
    <ChipStrip>
      {[{ id: undefined, name: t('all') }, ...classes].map(({ id, name }) => (
        <Chip key={id ?? ''} label={name} selected={id === classId} onPress={() => router.setParams({ classId: id })} />
      ))}
    </ChipStrip>
  );
}

interface CountProps {
  ticked: number;
  toFind: number;
  toCheck: number;
  complete: boolean;
}

/** A child who may be in the building joins the count once ticked. Nothing turns green while one is left to check. */
function Count({ ticked, toFind, toCheck, complete }: CountProps) {
  const t = useT('rollCall');
  const total = ticked + toFind;
  // Before anybody is marked, "0 of 0" would read as an empty building.
  const onlyUnsure = total === 0 && toCheck > 0;
  return (
    <Column grow gap="xs" role="status">
      <Text variant="title">{onlyUnsure ? t('toCheck', { count: toCheck }) : t('counted', { ticked, total })}</Text>
      <Row wrap gap="xs">
        {toFind > 0 && <Pill tone="bad" label={t('toFind', { count: toFind })} />}
        {toCheck > 0 && !onlyUnsure && <Pill tone="waiting" label={t('toCheck', { count: toCheck })} />}
        {!complete && <Pill tone="bad" label={t('incomplete')} />}
        {complete && toFind + toCheck === 0 && <Pill tone="good" label={t('allCounted')} />}
      </Row>
    </Column>
  );
}

function RollCall({ classes, location, classId }: { classes: Class[]; location: Location; classId?: string }) {
  const t = useT('rollCall');
  const shared = useT('tally');
  const formats = useFormats();
  const content = useContentStyle(true);
  const [confirm, confirmDialog] = useConfirm();
  const { arriving, registers, rows, missing, today, syncedAt, stale } = useClassesToday(classes, location.timeZone);
  const disputed = useDisputed(today);
  const { ticks, unsaved, toggle, clear } = useTicks(location.id);

  const groups = useMemo(() => groupBy(rows, (row) => rollGroupOf(row, disputed.has(row.child.id))), [rows, disputed]);
  const namesakes = useMemo(() => namesakesIn(rows.map((row) => row.child)), [rows]);
  const lines = useMemo(
    () =>
      ROLL_GROUPS.flatMap((group): Line[] => {
        const members = groups.get(group);
        return members ? [{ group, size: members.length }, ...members.map((row) => ({ group, row }))] : [];
      }),
    [groups],
  );
  const [inside, unsure] = [groups.get('inside') ?? [], groups.get('unsure') ?? []];
  const times = [...inside, ...unsure].flatMap((row) => ticks?.[row.child.id] ?? []);
  const unticked = (members: ClassRow[]) => members.filter((row) => !ticks?.[row.child.id]).length;

  const loading = !ticks || (registers.size === 0 && arriving);
  const timeOf = (at: number | string, style: 'time' | 'dateTime' = 'time') =>
    formats.instant(at, style, location.timeZone);

  async function startAgain() {
    if (await confirm({ title: t('clearTitle'), text: t('ticksOnly'), action: t('clear') })) {
      clear(rows.map((row) => row.child.id));
    }
  }

  const header = (
    <Column gap="sm">
      {arriving ? <Spinner /> : <NotCounted classes={missing} />}
      {stale && <Callout text={shared('stale')} />}
      {unsaved && <Callout tone="bad" text={t('ticksNotKept')} />}
      {syncedAt && (
        <Card style={styles.facts}>
          <Row spread wrap gap="xs">
            <Text color="navy">{t('lastSync', { time: timeOf(syncedAt, stale ? 'dateTime' : 'time') })}</Text>
            <SyncPill />
          </Row>
          <Text variant="small">
            {times.length > 0 && `${t('startedAt', { time: timeOf(Math.min(...times)) })} · `}
            {t('ticksOnly')}
          </Text>
        </Card>
      )}
    </Column>
  );

  const footer = !loading && rows.length > 0 && (
    <>
      <Count
        ticked={times.length}
        toFind={unticked(inside)}
        toCheck={unticked(unsure)}
        complete={missing.length === 0}
      />
      {times.length > 0 && (
        <Button kind="secondary" label={t('clear')} onPress={() => void startAgain()} style={styles.clear} />
      )}
    </>
  );

  return (
    <StaffScreen
      title={classId ? `${shared('rollCall')} · ${classes[0]?.name}` : shared('rollCall')}
      parent="/attendance"
      tabs={<Scopes classId={classId} />}
      scroll={false}
      footer={footer}
    >
      {loading ? (
        <Spinner />
      ) : (
        <FlatList
          testID={`roll-call-of-${rows.length}`}
          data={lines}
          extraData={ticks}
          initialNumToRender={20}
          windowSize={5}
          keyExtractor={(line) => ('row' in line ? line.row.child.id : line.group)}
          contentContainerStyle={[content, styles.list]}
          ListHeaderComponent={header}
          ListEmptyComponent={missing.length === 0 ? <EmptyState text={t('nobody')} /> : null}
          renderItem={({ item }) =>
            'row' in item ? (
              <RollRow
                row={item.row}
                group={item.group}
                date={today}
                className={classes.length > 1 ? classes.find(({ id }) => id === item.row.classId)?.name : undefined}
                namesake={namesakes.has(item.row.child.id)}
                ticked={item.row.child.id in ticks}
                onToggle={toggle}
              />
            ) : (
              <Text variant="heading" level={2} style={styles.heading}>
                {`${t(item.group)} · ${item.size}`}
              </Text>
            )
          }
        />
      )}
      {confirmDialog}
    </StaffScreen>
  );
}

/** The fire drill's list for a class, or else for the chosen location. It needs no connection. */
export function RollCallScreen({ group }: { group?: LocatedClass }) {
  const chosen = useLocation();
  const all = useClasses();
  const classes = useMemo(() => (group ? [group] : all), [group, all]);
  const location = group?.location ?? chosen;
  return <RollCall key={location.id} classes={classes} location={location} classId={group?.id} />;
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  facts: { gap: 0, paddingVertical: space.sm },
  heading: { marginTop: space.sm, marginLeft: space.xs },
  clear: { paddingHorizontal: space.sm },
});
