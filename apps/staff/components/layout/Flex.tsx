import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useTextScale } from '@/components/ui/text-scale';
import { sizes, space, type Space } from '@/src/theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...rest }: Props) {
  return <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ gap = 'sm', grow, wrap, spread, style, ...rest }: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { gap: space[gap] },
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

/** True where the menu is a sidebar and content may use columns. */
export const useWide = () => useWindowDimensions().width >= sizes.wide;

/** True on a small phone, and on a larger one with large text. */
export const useCramped = () => useWindowDimensions().width / useTextScale() < sizes.cramped;

/** The margin at each side of a screen. */
export const useGutter = () => (useWide() ? space.xxl : 14);

/** One column on a phone. On a wide screen its children flow into two, row by row. */
export function Grid({ children }: { children: ReactNode }) {
  if (!useWide()) return <Column gap="sm">{children}</Column>;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.half}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  half: { width: '50%', padding: space.xs },
});
