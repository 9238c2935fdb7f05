import { StyleSheet } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/src/theme/tokens';
import { Icon, type IconData } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconData;
  /** What a screen reader says. */
  label: string;
  /** `gold` and `dark` are the glass buttons of a header on that backdrop. */
  on?: 'card' | 'gold' | 'dark';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  on = 'card',
  color = on === 'dark' ? 'white' : 'navy',
  style,
  ...rest
}: Props) {
  return (
    <Touch {...rest} aria-label={label} style={[styles.button, on !== 'card' && styles[on], style]}>
      <Icon icon={icon} size={24} color={color} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gold: { backgroundColor: colors.glassOnGold, borderWidth: sizes.rim, borderColor: colors.white },
  dark: { backgroundColor: colors.glassOnDark, borderWidth: sizes.rim, borderColor: colors.gold },
});
