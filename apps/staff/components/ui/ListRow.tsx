import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/src/theme/tokens';
import { cardStyle } from './Card';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { useTextScale } from './text-scale';
import { Touch } from './Touch';

/** With less room for the words than this, `aside` goes under them. */
const TEXT_WIDTH = 150;

interface Props {
  title: string;
  detail?: string;
  icon?: IconData;
  /** A pill or figure on the right. Put buttons here only when the row itself has no `onPress`. */
  aside?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  onPress?: () => void;
  /** For a row inside a card. Otherwise the row is a card of its own. */
  inset?: boolean;
}

export function ListRow({ title, detail, icon, aside, children, onPress, inset }: Props) {
  const style = [inset ? styles.inset : cardStyle, styles.row];
  const flexBasis = TEXT_WIDTH * useTextScale();
  const content = (
    <>
      {icon && <Icon icon={icon} color="bronze" />}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant="row">{title}</Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
          {children}
        </View>
        {aside}
      </View>
      {onPress && <Icon icon={chevronRight} />}
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={style}>
      {content}
    </Touch>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: radii.row,
  },
  inset: { backgroundColor: colors.inset },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
