import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { colors, radii, space, type ColorName } from '@/src/theme/tokens';
import type { Row } from './sheet';
import { useSheet } from './store';

interface Props {
  row: Row;
  unfinished: boolean;
  future: boolean;
  showNote: boolean;
}

/** What stands under a name. Its first line is always there and never wraps, so that syncing moves no row. */
export function RowStatus({ row: { standing, mark, saving }, unfinished, future, showNote }: Props) {
  const t = useT('register');
  const shared = useT('common');
  const word = useT('attendanceWords');
  const closed = useSheet((state) => state.closed !== null);

  function describe(): [text: string, ink: ColorName] | undefined {
    if (unfinished) return [t('needsReason'), 'error'];
    if (!standing)
      return future ? [closed ? word('closed') : t('expected'), 'secondary'] : [word('notMarked'), 'waiting'];
    if (standing.reason) {
      const reason = word(standing.reason);
      return [standing.approval === 'approved' ? `${reason} · ${word('approved')}` : reason, 'secondary'];
    }
    if (mark?.wentHome) return [word('wentHome'), 'navy'];
    return saving ? undefined : [shared('saved'), 'hint'];
  }

  const [text, ink] = describe() ?? [];
  return (
    <>
      <View style={styles.line}>
        {text && (
          <Text variant="small" color={ink} numberOfLines={saving ? 1 : 2} style={styles.text}>
            {text}
          </Text>
        )}
        {saving && (
          <Text variant="small" color={saving === 'pending' ? 'waiting' : 'bad'} style={[styles.tag, styles[saving]]}>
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
  text: { flexShrink: 1 },
  tag: { flexShrink: 0, paddingHorizontal: 6, borderRadius: radii.segment, overflow: 'hidden' },
  pending: { backgroundColor: colors.waitingTint },
  notSaved: { backgroundColor: colors.badTint },
});
