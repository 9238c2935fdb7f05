import check from '@iconify-icons/mdi/check';
import close from '@iconify-icons/mdi/close';
import exitRun from '@iconify-icons/mdi/exit-run';
import type { Status } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { memo, useCallback } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { cardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { useDrafts } from './drafts';
import { actOn, needsReason } from './marking';
import { quickTouch } from './quick-touch';
import { RowEditor } from './RowEditor';
import { RowStatus } from './RowStatus';
import type { Row } from './sheet';
import { useChoices, useIsFuture, useRegisterStore, useSheet } from './store';

const INKS = { idle: 'secondary', present: 'brightGold', absent: 'white', unfinished: 'bad' } as const;
const ICONS = { present: check, absent: close };

interface ToggleProps {
  childId: string;
  rowKey: string;
  status: Status;
  /** What the row says by what is on disk. */
  standing: Status | 'unfinished' | undefined;
  cramped: boolean;
}

/** A tap changes only its colours, which needs no other render and no layout. The icon follows with the stored mark. */
const Toggle = memo(function Toggle({ childId, rowKey, status, standing, cramped }: ToggleProps) {
  const store = useRegisterStore();
  const word = useT('attendanceWords');
  const look = useChoices(({ tapped }) => {
    if (standing === 'unfinished') return status === 'absent' ? standing : 'idle';
    return ((tapped?.key === rowKey && tapped.value.status) || standing) === status ? status : 'idle';
  });
  const ink = INKS[look];
  return (
    <Touch
      {...quickTouch}
      selected={look === status}
      onPress={() => actOn(store, childId)?.[status]()}
      style={[styles.toggle, cramped && styles.narrow, styles[look]]}
    >
      {standing === status && <Icon icon={ICONS[status]} size={15} color={ink} />}
      <Text variant="strong" color={ink} maxFontSizeMultiplier={1.4}>
        {word(status)}
      </Text>
    </Touch>
  );
});

/** One tap a child at pick-up. */
function DoorButton({ childId, action }: { childId: string; action: 'wentHome' | 'cameBack' | 'takeBack' }) {
  const t = useT('register');
  const word = useT('attendanceWords');
  const store = useRegisterStore();
  const leaves = action === 'wentHome';
  const press = () =>
    action === 'takeBack' ? actOn(store, childId)?.endHandOver() : actOn(store, childId)?.setWentHome(leaves);
  return (
    <Touch onPress={press} style={[styles.toggle, styles.door, leaves ? styles.present : styles.quiet]}>
      {leaves && <Icon icon={exitRun} size={18} color="brightGold" />}
      <Text variant="strong" color={leaves ? 'brightGold' : 'navy'} maxFontSizeMultiplier={1.4}>
        {leaves ? word('wentHome') : t(action)}
      </Text>
    </Touch>
  );
}

function doorActionOf({ mark, isGuest, awayWith }: Row, pickingUp: boolean) {
  if (mark?.status !== 'present' || mark.slotId !== null) return undefined;
  if (mark.wentHome) return 'cameBack';
  if (awayWith) return 'takeBack';
  return pickingUp || isGuest ? 'wentHome' : undefined;
}

export const ChildRow = memo(function ChildRow({ childId }: { childId: string }) {
  const t = useT('register');
  const formats = useFormats();
  const store = useRegisterStore();
  const row = useSheet((state) => state.rows[childId]);
  const draft = useDrafts((state) => row && state.drafts[row.key]);
  const future = useIsFuture();
  const cramped = useWindowDimensions().width < sizes.cramped;
  const isLive = useSheet((state) => state.isLive);
  const pickingUp = useChoices((state) => state.filter === 'hereNow');
  const remember = useCallback(
    (view: View | null) => void (view ? store.views.set(childId, view) : store.views.delete(childId)),
    [store, childId],
  );
  if (!row) return null;

  const name = fullName(row.child);
  const born = row.namesake && t('born', { date: formats.date(row.child.birthDate) });
  const unfinished = needsReason(row, draft);
  const standing = unfinished ? 'unfinished' : row.standing?.status;
  const door = isLive && !unfinished && doorActionOf(row, pickingUp);
  return (
    <View
      ref={remember}
      role="group"
      aria-label={born ? `${name}, ${born}` : name}
      testID="child-row"
      style={[
        cardStyle,
        styles.card,
        isLive && row.mark?.wentHome && !draft && styles.gone,
        draft && styles.open,
        (unfinished || row.saving === 'notSaved') && styles.flagged,
      ]}
    >
      <View style={styles.line}>
        <Touch aria-expanded={Boolean(draft)} onPress={() => actOn(store, childId)?.toggle()} style={styles.who}>
          <Text variant="row">{name}</Text>
          {born && <Text variant="small">{born}</Text>}
          <RowStatus row={row} unfinished={unfinished} future={future} showNote={!draft} />
        </Touch>
        {/* The key makes the button a new one when its meaning changes, so that a double tap counts once. */}
        {door && <DoorButton key={door} childId={childId} action={door} />}
        {!future && !door && (
          <>
            <Toggle childId={childId} status="present" rowKey={row.key} standing={standing} cramped={cramped} />
            <Toggle childId={childId} status="absent" rowKey={row.key} standing={standing} cramped={cramped} />
          </>
        )}
      </View>
      {draft && <RowEditor key={row.key} row={row} draft={draft} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.xs, borderRadius: radii.row },
  open: { borderColor: colors.bronze },
  flagged: { borderColor: colors.bad },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  who: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingLeft: 10,
    borderRadius: radii.segment,
  },
  toggle: {
    minWidth: 86,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: radii.segment + 2,
    borderWidth: sizes.rim,
    borderColor: colors.clear,
  },
  narrow: { minWidth: 72 },
  door: { minWidth: 124, gap: space.xs, paddingHorizontal: space.sm },
  quiet: { backgroundColor: colors.white, borderColor: colors.gold },
  gone: { backgroundColor: colors.idle },
  idle: { backgroundColor: colors.idle },
  present: { backgroundColor: colors.navy },
  absent: { backgroundColor: colors.bad },
  unfinished: { backgroundColor: colors.badTint, borderColor: colors.bad, borderStyle: 'dashed' },
});
