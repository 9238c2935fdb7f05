import chartDonut from '@iconify-icons/mdi/chart-donut';
import checkCircle from '@iconify-icons/mdi/check-circle';
import closeCircle from '@iconify-icons/mdi/close-circle';
import helpCircle from '@iconify-icons/mdi/help-circle';
import { tallyOf } from '@rollbook/core/attendance/register/day-list';
import type { ClassRow } from '@rollbook/core/attendance/today/location-day';
import { fullName } from '@rollbook/core/children/names';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { useClass } from '@/src/state/workspace';
import { SyncPill } from '../sync/SyncPill';
import { ShortList } from './ShortList';
import { useStandingText } from './useStandingText';

const TILES = [
  { state: 'present', icon: checkCircle, color: 'good' },
  { state: 'absent', icon: closeCircle, color: 'bad' },
  { state: 'notMarked', icon: helpCircle, color: 'waiting' },
] as const;
type State = (typeof TILES)[number]['state'];

function ChildLine({ row, onOpen }: { row: ClassRow; onOpen: () => void }) {
  const standingText = useStandingText();
  const detail = `${useClass(row.classId)?.name} · ${standingText(row.standing, row.mark?.wentHome)}`;
  return <ListRow inset title={fullName(row.child)} detail={detail} onPress={onOpen} />;
}

/** The location's tally. A tile opens the names behind its figure. */
export function WhoIsHere({ rows, children }: { rows: ClassRow[]; children: ReactNode }) {
  const t = useT('today');
  const shared = useT('common');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const [open, setOpen] = useState<State>();
  const counted = rows.filter((row) => row.expected || row.standing);
  const tally = tallyOf(counted);
  const named = counted.filter((row) => (row.standing?.status ?? 'notMarked') === open);
  const nameOf = (state: State) => (state === 'notMarked' ? words(state) : t(`tile.${state}`));

  function openChild(childId: string) {
    setOpen(undefined);
    router.push(`/child/${childId}`);
  }

  return (
    <Card hero label={shared('today')} title={t('whoIsHere')} aside={<SyncPill />}>
      <Row wrap>
        {TILES.map(({ state, icon, color }) => (
          <Touch key={state} onPress={() => setOpen(state)} style={styles.tile}>
            <StatTile icon={icon} color={color} value={tally[state]} label={nameOf(state)} />
          </Touch>
        ))}
        <View style={styles.tile}>
          <StatTile navy icon={chartDonut} value={formats.rate(tally.rate)} label={words('rate')} />
        </View>
      </Row>
      {children}
      {open && (
        <Dialog title={`${nameOf(open)} · ${named.length}`} onClose={() => setOpen(undefined)}>
          {named.length === 0 && <Text>{t('nobody')}</Text>}
          <ShortList items={named} first={50}>
            {(row) => <ChildLine key={row.child.id} row={row} onOpen={() => openChild(row.child.id)} />}
          </ShortList>
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
});
