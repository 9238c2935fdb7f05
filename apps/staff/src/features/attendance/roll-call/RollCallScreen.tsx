import { ROLL_GROUPS, rollGroupOf, type RollGroup } from '@rollbook/core/attendance/roll-call/rules';
import type { ClassRow } from '@rollbook/core/attendance/today/location-day';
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
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { WithClass } from '@/src/features/frame/ClassScreen';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFormats, useT } from '@/src/locales/language';
import { useClass, useClasses, useLocation, useWorkspace, type LocatedClass } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';
import { useDisputed } from '../sync/hooks';
import { SyncPill } from '../sync/SyncPill';
import { NotCounted } from '../today/NotCounted';
import { useClassesToday } from '../today/useClassesToday';
import { useRowText } from '../today/useRowText';
import { CountLine } from './CountLine';
import { RollRow } from './RollRow';
import { useTicks, type Count } from './useTicks';

/** A group's heading, or one of its children. */
type Line = { group: RollGroup; size: number } | { group: RollGroup; row: ClassRow };

function Scopes({ classId, allLabel }: { classId: string | undefined; allLabel: string }) {
  const classes = useClasses();
  if (classes.length < 2) return null;
  return (
    <ChipStrip>
      {[{ id: undefined, name: allLabel }, ...classes].map(({ id, name }) => (
        <Chip key={id ?? ''} label={name} selected={id === classId} onPress={() => router.setParams({ classId: id })} />
      ))}
    </ChipStrip>
  );
}

interface Props {
  classes: Class[];
  location: Location;
  classId?: string;
  count: Count;
}

function RollCall({ classes, location, classId, count }: Props) {
  const t = useT('rollCall');
  const shared = useT('tally');
  const common = useT('common');
  const formats = useFormats();
  const content = useContentStyle(true);
  const [confirm, confirmDialog] = useConfirm();
  const { arriving, registers, rows, missing, today, syncedAt, stale } = useClassesToday(classes, location.timeZone);
  const disputed = useDisputed(today);
  const { ticks, earlierStart, unsaved, toggle, clear } = count;
  const rowText = useRowText(rows);
  const partial = useWorkspace().otherClasses?.some((each) => each.locationId === location.id) ?? false;

  const groups = useMemo(() => {
    const called = new Set(classes.map((each) => each.id));
    return groupBy(rows, (row) => rollGroupOf(row, disputed.has(row.child.id), called));
  }, [rows, disputed, classes]);
  const lines = useMemo(
    () =>
      ROLL_GROUPS.flatMap((group): Line[] => {
        const members = groups.get(group);
        return members ? [{ group, size: members.length }, ...members.map((row) => ({ group, row }))] : [];
      }),
    [groups],
  );
  const [inside, unsure] = [groups.get('inside') ?? [], groups.get('unsure') ?? []];
  const times = rows.flatMap((row) => ticks[row.child.id] ?? []);
  const unticked = (members: ClassRow[]) => members.filter((row) => !ticks[row.child.id]).length;

  const loading = !count.isRead || (registers.size === 0 && arriving);
  const timeOf = (at: number | string, style: 'time' | 'dateTime' = 'time') =>
    formats.instant(at, style, location.timeZone);

  async function startAgain() {
    if (await confirm({ title: t('clearTitle'), text: t('ticksOnly'), action: t('clear') })) {
      clear(rows.map((row) => row.child.id));
    }
  }

  const header = (
    <Column gap="sm">
      {earlierStart !== undefined && (
        <Button kind="secondary" label={t('continue', { time: timeOf(earlierStart) })} onPress={count.resume} />
      )}
      {arriving ? <Spinner /> : <NotCounted classes={missing} />}
      {stale && <Callout text={shared('stale')} />}
      {unsaved && <Callout tone="bad" text={t('ticksNotKept')} />}
      {syncedAt && (
        <Card style={styles.facts}>
          <Row spread wrap gap="xs">
            <Text color="navy">{t('lastSync', { time: timeOf(syncedAt, stale ? 'dateTime' : 'time') })}</Text>
            <SyncPill />
          </Row>
          <Text variant="small">{t('ticksOnly')}</Text>
        </Card>
      )}
    </Column>
  );

  const footer = !loading && rows.length > 0 && (
    <>
      <CountLine
        partial={partial}
        ticked={times.length}
        toFind={unticked(inside)}
        toCheck={unticked(unsure)}
        complete={missing.length === 0}
      />
      {times.length > 0 && (
        <Column gap="xs">
          <Button kind="secondary" label={t('clear')} onPress={() => void startAgain()} style={styles.clear} />
          <Text variant="small" center>
            {t('startedAt', { time: timeOf(Math.min(...times)) })}
          </Text>
        </Column>
      )}
    </>
  );

  return (
    <StaffScreen
      title={classId ? `${shared('rollCall')} · ${classes[0]?.name}` : shared('rollCall')}
      parent="/attendance"
      tabs={<Scopes classId={classId} allLabel={partial ? t('yours') : common('all')} />}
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
          initialNumToRender={12}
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
                about={rowText(item.row, classes.length > 1)}
                timeZone={location.timeZone}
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

function OfClass({ group, count }: { group: LocatedClass; count: Count }) {
  const classes = useMemo(() => [group], [group]);
  return <RollCall classes={classes} location={group.location} classId={group.id} count={count} />;
}

/** The fire drill's list for a class, or else for the chosen location. It needs no connection. */
export function RollCallScreen({ classId }: { classId?: string }) {
  const chosen = useLocation();
  const classes = useClasses();
  const location = useClass(classId)?.location ?? chosen;
  // The count is held here, so that it goes on when the teacher turns from one class to another.
  const count = useTicks(location.id);
  if (!classId) return <RollCall classes={classes} location={location} count={count} />;
  return <WithClass classId={classId}>{(group) => <OfClass group={group} count={count} />}</WithClass>;
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  facts: { gap: 0, paddingVertical: space.sm },
  heading: { marginTop: space.sm, marginLeft: space.xs },
  clear: { paddingHorizontal: space.sm },
});
