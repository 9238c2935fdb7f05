import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '@/src/theme/tokens';
import { Text } from './Text';

/** How many things wait behind a menu item. It is left out of the item's name, so describe the item by it. */
export function Count({ value, onGold, style, ...rest }: ViewProps & { value: number; onGold?: boolean }) {
  if (value === 0) return null;
  return (
    <View aria-hidden {...rest} style={[styles.count, onGold && styles.onGold, style]}>
      <Text variant="tag" color={onGold ? 'brightGold' : 'navy'} center maxFontSizeMultiplier={1.2}>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.brightGold,
  },
  onGold: { backgroundColor: colors.navy },
});
