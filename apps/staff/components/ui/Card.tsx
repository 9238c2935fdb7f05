import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, sizes, space } from '@/src/theme/tokens';
import { Text } from './Text';

interface Props extends ViewProps {
  /** The small capital line that opens a section. */
  label?: string;
  title?: string;
  /** Sits to the right of the label and title. */
  aside?: ReactNode;
  /** The rounder card of home screens. */
  hero?: boolean;
}

export function Card({ label, title, aside, hero, style, children, ...rest }: Props) {
  return (
    <View {...rest} style={[cardStyle, styles.padded, hero && styles.hero, style]}>
      {Boolean(label ?? title) && (
        <View style={styles.head}>
          <View style={styles.titles}>
            {label && (
              <Text variant="label" level={title ? undefined : 2}>
                {label}
              </Text>
            )}
            {title && (
              <Text variant={hero ? 'title' : 'heading'} level={2}>
                {title}
              </Text>
            )}
          </View>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: sizes.rim,
    borderColor: colors.rim,
    boxShadow: shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  hero: { borderRadius: radii.hero },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
});

/** The cream surface alone, for a part that has its own padding. */
export const cardStyle = styles.surface;
