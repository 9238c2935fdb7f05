import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import { daysBetween, timeIn } from '@rollbook/core/shared/dates';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { colors, radii, space, type ColorName } from '@/src/theme/tokens';
import { dotted } from '../sync/useWording';
import { useVisitsText } from '../today/useVisitsText';
import type { Row } from './sheet';
import { useRegisterStore, useSheet } from './store';

interface Props {
  row: Row;
  unfinished: boolean;
  future: boolean;
  showNote: boolean;
}

/** A care note with more letters gets a line of its own. */
const SHORT_NOTE = 6;

type Line = [text: string, ink: ColorName];

/** What a present child's row says: where the child is, or the day's times. */
function usePresenceLine({ child, mark, isGuest, awayWith }: Row): Line | undefined {
  const t = useT('register');
  const word = useT('attendanceWords');
  const { timeZone } = useRegisterStore();
  const visitText = useVisitsText(timeZone);
  const isLive = useSheet((sheet) => sheet.isLive);
  const { classes, otherClasses = [] } = useWorkspace();
  if (mark?.status !== 'present') return undefined;
  const last = mark.visits.at(-1);
  const since = mark.handedAt && timeIn(timeZone, new Date(mark.handedAt));
  if (mark.wentHome)
    return [dotted(last?.leftAt ? visitText(mark.visits) : word('wentHome'), last?.collectedBy), 'secondary'];
  if (isGuest) return [dotted(t('fromClass', { name: child.guestFrom ?? '' }), since), 'navy'];
  if (awayWith)
    return [
      dotted(
        t('withClass', { name: [...classes, ...otherClasses].find(({ id }) => id === awayWith)?.name ?? '' }),
        since,
      ),
      'navy',
    ];
  if (!last?.arrivedAt) return undefined;
  const arrived = t('inSince', { time: timeIn(timeZone, new Date(last.arrivedAt)) });
  return isLive ? [arrived, 'secondary'] : [dotted(arrived, t('noDeparture')), 'waiting'];
}

/** What stands under a name. Its first line is always there and never wraps, so that syncing moves no row. */
export function RowStatus({ row, unfinished, future, showNote }: Props) {
  const t = useT('register');
  const shared = useT('common');
  const word = useT('attendanceWords');
  const formats = useFormats();
  const closed = useSheet((state) => state.closed !== null);
  const date = useSheet((state) => state.date);
  const presence = usePresenceLine(row);
  const { child, standing, request, saving, booked } = row;

  function describe(): Line | undefined {
    if (unfinished) return [t('needsReason'), 'error'];
    if (standing?.reason) {
      const last = request?.days.at(-1);
      const until =
        last &&
        last > date &&
        (daysBetween(date, last) < 7 ? formats.date(last, 'weekdayShort') : formats.date(last, 'short'));
      const reason = until ? t('until', { reason: word(standing.reason), date: until }) : word(standing.reason);
      return [dotted(reason, standing.approval === 'approved' && word('approved')), 'secondary'];
    }
    if (standing) return presence ?? (saving ? undefined : [shared('saved'), 'hint']);
    if (row.absentForTheDay) return [t('absentForTheDay'), 'secondary'];
    if (!booked) return [t('notBooked'), 'secondary'];
    return future ? [closed ? word('closed') : t('expected'), 'secondary'] : [word('notMarked'), 'waiting'];
  }

  const [text, ink] = describe() ?? [];
  const isShort = (child.careNote?.length ?? 0) <= SHORT_NOTE;
  const care = child.careNote && (
    <View style={styles.care}>
      <Icon icon={alertCircle} size={15} color="bad" />
      <Text variant="tag" color="bad" numberOfLines={1} style={styles.text}>
        {child.careNote}
      </Text>
    </View>
  );
  return (
    <>
      {!isShort && care}
      <View style={styles.line}>
        {isShort && care}
        {text && (
          <Text variant="small" color={ink} numberOfLines={standing?.reason && !saving ? 2 : 1} style={styles.text}>
            {text}
          </Text>
        )}
        {saving && (
          <Text variant="tag" color={saving === 'pending' ? 'waiting' : 'bad'} style={[styles.tag, styles[saving]]}>
            {saving === 'pending' ? shared('pending') : t('notSaved')}
          </Text>
        )}
      </View>
      {standing?.approval === 'requested' && (
        <Text variant="small" color="waiting">
          {word('requested')}
        </Text>
      )}
      {showNote && Boolean(standing?.note) && (
        <Text variant="small" color="hint" numberOfLines={1}>
          {standing?.note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  care: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
  tag: { flexShrink: 0, paddingHorizontal: 6, borderRadius: radii.segment, overflow: 'hidden' },
  pending: { backgroundColor: colors.waitingTint },
  notSaved: { backgroundColor: colors.badTint },
});
