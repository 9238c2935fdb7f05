import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones, type Tone } from '@/src/theme/tokens';
import { Text } from './Text';

/** A tinted message that stays on screen. Its children are its buttons. */
export function Callout({ text, tone = 'waiting', children }: { text: string; tone?: Tone; children?: ReactNode }) {
  const { ink, tint } = tones[tone];
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Text color={ink} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
