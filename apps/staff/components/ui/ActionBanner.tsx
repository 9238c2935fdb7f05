import chevronRight from '@iconify-icons/mdi/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** The one thing to do next. */
export function ActionBanner({ title, detail, onPress }: { title: string; detail: string; onPress: () => void }) {
  return (
    <Touch onPress={onPress} style={styles.banner}>
      <View style={styles.texts}>
        <Text variant="title" color="white">
          {title}
        </Text>
        <Text color="brightGold">{detail}</Text>
      </View>
      <Icon icon={chevronRight} size={32} color="brightGold" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radii.hero,
    borderWidth: sizes.rim,
    borderColor: colors.gold,
    backgroundColor: colors.raisedNavy,
  },
  texts: { flex: 1 },
});
