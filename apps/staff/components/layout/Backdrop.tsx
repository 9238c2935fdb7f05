import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/src/theme/tokens';

export type Ground = 'gold' | 'dark';

const ARCS = [150, 164, 178, 192, 206];

/** Home screens sit on near-black navy and task screens on glowing gold, both with arcs of tiny dots. */
export const Backdrop = memo(function Backdrop({ ground }: { ground: Ground }) {
  const id = useId().replace(/\W/g, '');
  const dots = {
    fill: 'none',
    stroke: ground === 'gold' ? colors.white : colors.gold,
    strokeOpacity: ground === 'gold' ? 0.55 : 0.3,
    strokeWidth: 1.6,
    strokeDasharray: '0.1 11',
    strokeLinecap: 'round',
  } as const;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        {ground === 'gold' ? (
          <RadialGradient id={id} cx="50%" cy="50%" r="75%">
            <Stop offset="0" stopColor={colors.glow} />
            <Stop offset="0.7" stopColor={colors.amber} />
            <Stop offset="1" stopColor={colors.deepAmber} />
          </RadialGradient>
        ) : (
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.night} />
            <Stop offset="1" stopColor={colors.navy} />
          </LinearGradient>
        )}
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
      {ARCS.map((r) => (
        <Circle key={r} cx="0" cy="0" r={r} {...dots} />
      ))}
      {ARCS.map((r) => (
        <Circle key={r} cx="100%" cy="100%" r={r + 40} {...dots} />
      ))}
    </Svg>
  );
});
