import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { DateRange } from '@rollbook/core/shared/dates';
import type { Formats } from '@rollbook/core/shared/format';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { cardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { Touch } from '@/components/ui/Touch';
import { useAction } from '@/components/ui/useAction';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { decide } from './decisions';
import type { Listed } from './listed';
import { RequestPills } from './RequestSummary';

/** "4–5 Mar", or "28 Feb – 2 Mar". The day comes first in every language, since the row has room for little. */
function shortRange({ from, to }: DateRange, formats: Formats) {
  const [first, last] = [from, to].map((date) => `${Number(date.slice(8))} ${formats.date(date, 'monthShort')}`);
  if (from === to) return last;
  return from.slice(0, 7) === to.slice(0, 7) ? `${Number(from.slice(8))}–${last}` : `${first} – ${last}`;
}

interface Props {
  listed: Listed;
  /** How many other requests wait. */
  more: number;
  onRead: () => void;
  onReject: () => void;
}

/** A waiting request as one row of a fixed height, however long its note is. A tap on its words opens it in full. */
export function RequestRow({ listed: { request, childName, pending }, more, onRead, onReject }: Props) {
  const t = useT('requests');
  const words = useT('attendanceWords');
  const formats = useFormats();
  const { run, failure } = useAction();
  // With large text the buttons go under the name.
  const flexBasis = 90 * useTextScale();
  const days = shortRange(request, formats);
  return (
    <View role="group" aria-label={`${t('request')}: ${childName}`} style={[cardStyle, styles.card]}>
      <Touch onPress={onRead} style={styles.head}>
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {t('request')}
        </Text>
        <Text variant="tag" color="navy">
          {more > 0 ? t('more', { count: more }) : t('read')}
        </Text>
        <Icon icon={chevronRight} size={18} />
      </Touch>
      <Row wrap gap="xs">
        <Touch onPress={onRead} style={[styles.words, { flexBasis }]}>
          <Text variant="row" numberOfLines={1}>
            {childName}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {[words(request.reason), days, request.note].filter(Boolean).join(' · ')}
          </Text>
        </Touch>
        {request.approval === 'requested' ? (
          <Row gap="xs" style={styles.buttons}>
            <Button label={t('approve')} onPress={() => run(() => decide(request, 'approved'))} style={styles.button} />
            <Button kind="danger" label={t('reject')} onPress={onReject} style={styles.button} />
          </Row>
        ) : (
          <RequestPills request={request} pending={pending} />
        )}
      </Row>
      {failure}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.inset,
    borderRadius: radii.row,
    paddingLeft: space.md,
    paddingRight: 6,
    paddingBottom: 6,
  },
  head: { minHeight: 26, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, justifyContent: 'center' },
  buttons: { marginLeft: 'auto' },
  button: { minWidth: 76, minHeight: sizes.touch, paddingHorizontal: 6 },
});
