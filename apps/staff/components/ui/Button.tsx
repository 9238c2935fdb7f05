import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, space, type ColorName } from '@/src/theme/tokens';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

const KINDS = {
  /** A form's main action. */
  main: { fill: 'brightGold', rim: 'bronze', ink: 'navy' },
  /** A list's or card's action. */
  action: { fill: 'navy', rim: 'navy', ink: 'brightGold' },
  secondary: { fill: 'white', rim: 'gold', ink: 'navy' },
  danger: { fill: 'inset', rim: 'gold', ink: 'bad' },
  plain: { fill: 'clear', rim: 'clear', ink: 'navy' },
} satisfies Record<string, Record<'fill' | 'rim' | 'ink', ColorName>>;

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconData;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({ label, kind = 'action', icon, busy, grow, disabled, style, ...rest }: Props) {
  const { fill, rim, ink } = KINDS[kind];
  const paint = { backgroundColor: colors[fill], borderColor: colors[rim] };
  return (
    <Touch
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, paint, kind === 'main' && styles.main, grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={ink} />
      )}
      <Text variant={kind === 'main' ? 'heading' : 'row'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch + 2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: sizes.rim,
  },
  main: { minHeight: sizes.mainAction },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
