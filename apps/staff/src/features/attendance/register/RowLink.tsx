import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { sizes, space } from '@/src/theme/tokens';

/** A rarer action of an open row. */
export function RowLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touch onPress={onPress} style={styles.link}>
      <Text variant="strong" color="navy" style={styles.underlined}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center', paddingHorizontal: space.xs },
  underlined: { textDecorationLine: 'underline' },
});
