import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGutter, useWide } from '@/components/layout/Flex';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  icon?: IconData;
}

export function Chip({ label, icon, style, ...rest }: Props) {
  const ink = rest.selected ? 'brightGold' : 'navy';
  return (
    <Touch {...rest} style={[styles.chip, rest.selected && styles.selected, style]}>
      <Text variant="strong" color={ink} center numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon icon={icon} size={18} color={ink} />}
    </Touch>
  );
}

/** One line of chips that scrolls sideways: from edge to edge of a phone, and with a scroll bar for a mouse. */
export function ChipStrip({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  const [wide, gutter] = [useWide(), useGutter()];
  const bleed = wide ? 0 : gutter;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={wide}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -bleed }]}
      contentContainerStyle={[styles.line, { paddingHorizontal: bleed }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: radii.round,
    borderWidth: sizes.rim,
    borderColor: colors.gold,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.navy, borderColor: colors.navy },
  label: { flexShrink: 1, paddingHorizontal: 2 },
  strip: { flexGrow: 0, flexShrink: 0 },
  line: { gap: 6 },
});
