import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones, type Tone } from '@/src/theme/tokens';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  /** Spans the top of the app, with square corners. */
  banner?: boolean;
  children?: ReactNode;
}

/** A tinted message that stays on screen. Its children are its buttons. */
export function Callout({ text, tone = 'waiting', banner, children }: Props) {
  const { ink, tint } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, banner && styles.banner, { backgroundColor: colors[tint] }]}
    >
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
  banner: { borderRadius: 0, paddingVertical: space.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
