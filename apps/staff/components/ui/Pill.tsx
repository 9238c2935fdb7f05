import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones, type Tone } from '@/src/theme/tokens';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconData }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }]}>
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Text variant="tag" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.segment,
  },
  label: { flexShrink: 1 },
});
