import { use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { font } from '@/src/theme/fonts';
import { colors, typeScale, type ColorName } from '@/src/theme/tokens';
import { TextGrowth } from './text-scale';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, { size, line, weight, color }]) => [
      name,
      {
        ...font(weight),
        fontSize: size,
        lineHeight: line,
        color: colors[color],
        ...(name === 'label' && { letterSpacing: 1.8 }),
      },
    ]),
  ) as Record<Variant, TextStyle>,
);

const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<ColorName, TextStyle>,
);

export function Text({ variant = 'body', color, center, level, style, children, ...rest }: Props) {
  // Not `textTransform`: Greek capitals drop their accents, in a name on an English screen too.
  const shown = variant === 'label' && typeof children === 'string' ? children.toLocaleUpperCase('el') : children;
  const mayClipAccent = rest.numberOfLines && typeof shown === 'string' && /^[ΆΈΉΊΌΎΏ]/.test(shown);
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextGrowth)}
      {...heading}
      {...rest}
      style={[
        variants[variant],
        color && inks[color],
        center && styles.center,
        Boolean(mayClipAccent) && styles.accented,
        style,
      ]}
    >
      {shown}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  // The accent of a Greek capital hangs to the left of its letter, where a limit on lines would clip it.
  accented: { paddingLeft: 4 },
});
