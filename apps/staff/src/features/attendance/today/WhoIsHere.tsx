import checkCircle from '@iconify-icons/mdi/check-circle';
import closeCircle from '@iconify-icons/mdi/close-circle';
import helpCircle from '@iconify-icons/mdi/help-circle';
import homeIcon from '@iconify-icons/mdi/home-export-outline';
import { tallyOf } from '@rollbook/core/attendance/register/day-list';
import {
  headcountOf,
  whereaboutsOf,
  type ClassRow,
  type Whereabouts,
} from '@rollbook/core/attendance/today/location-day';
import { fullName } from '@rollbook/core/children/names';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { useLocation } from '@/src/state/workspace';
import { SyncPill } from '../sync/SyncPill';
import { ShortList } from './ShortList';
import { useRowText } from './useRowText';
import { useStandingText } from './useStandingText';
import { useVisitsText } from './useVisitsText';

const TILES = [
  { state: 'hereNow', icon: checkCircle, color: 'good' },
  { state: 'wentHome', icon: homeIcon, color: 'secondary' },
  { state: 'absent', icon: closeCircle, color: 'bad' },
  { state: 'notMarked', icon: helpCircle, color: 'waiting' },
] as const;

function Names({ rows, state, onClose }: { rows: ClassRow[]; state: Whereabouts; onClose: () => void }) {
  const t = useT('today');
  const rowText = useRowText(rows);
  const standingText = useStandingText();
  const visitsText = useVisitsText(useLocation().timeZone, { collectors: true });
  const named = rows.filter((row) => whereaboutsOf(row) === state);

  function open(childId: string) {
    onClose();
    router.push(`/child/${childId}`);
  }

  return (
    <Dialog title={`${t(`tile.${state}`)} · ${named.length}`} onClose={onClose}>
      {named.length === 0 && <Text>{t('nobody')}</Text>}
      <ShortList items={named} first={50}>
        {(row) => (
          <ListRow
            key={row.child.id}
            inset
            title={fullName(row.child)}
            detail={`${rowText(row)} · ${visitsText(row.mark?.visits) || standingText(row.standing, row.mark?.wentHome)}`}
            // A hand-over does not open the child's page to the receiving teacher.
            onPress={row.child.guestFrom ? undefined : () => open(row.child.id)}
          />
        )}
      </ShortList>
    </Dialog>
  );
}

/** The location's headcount. A tile opens the names behind its figure. */
export function WhoIsHere({ rows, children }: { rows: ClassRow[]; children: ReactNode }) {
  const t = useT('today');
  const shared = useT('common');
  const formats = useFormats();
  const [open, setOpen] = useState<Whereabouts>();
  const headcount = headcountOf(rows);
  const { rate } = tallyOf(rows.filter((row) => !row.child.guestFrom));

  return (
    <Card hero label={shared('today')} title={t('whoIsHere')} aside={<SyncPill />}>
      <Row wrap>
        {TILES.map(({ state, icon, color }) => (
          <Touch key={state} onPress={() => setOpen(state)} style={styles.tile}>
            <StatTile
              navy={state === 'hereNow'}
              icon={icon}
              color={color}
              value={headcount[state]}
              label={t(`tile.${state}`)}
            />
          </Touch>
        ))}
      </Row>
      {rate !== null && <Text center>{t('rateToday', { rate: formats.rate(rate) })}</Text>}
      {children}
      {open && <Names rows={rows} state={open} onClose={() => setOpen(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
});
