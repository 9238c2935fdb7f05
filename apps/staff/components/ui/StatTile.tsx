import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type ColorName } from '@/src/theme/tokens';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';

interface Props {
  value: string | number;
  label: string;
  icon?: IconData;
  color?: ColorName;
  /** The one navy tile of a group, such as the rate. */
  navy?: boolean;
}

/** Put these in a wrapping `Row`: two fit a phone's line, and four a wide card. */
export function StatTile({ value, label, icon, color = 'bronze', navy }: Props) {
  return (
    <View accessible style={[styles.tile, navy && styles.navy]}>
      {icon && <Icon icon={icon} size={24} color={navy ? 'brightGold' : color} />}
      <Text variant={String(value).length > 7 ? 'heading' : 'figure'} color={navy ? 'white' : 'navy'} center>
        {value}
      </Text>
      <Text variant="strong" color={navy ? 'brightGold' : 'navy'} center>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    flexBasis: 120,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radii.card,
    borderWidth: sizes.rim,
    borderColor: colors.rim,
  },
  navy: { backgroundColor: colors.navy, borderColor: colors.navy },
});
