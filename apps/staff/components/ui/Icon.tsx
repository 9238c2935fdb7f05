import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '@/src/theme/tokens';

/** One Material Design icon, imported by path: `import check from '@iconify-icons/mdi/check'`. */
export interface IconData {
  body: string;
}

interface Props {
  icon: IconData;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ icon, size = 22, color = 'navy' }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={/ d="([^"]+)"/.exec(icon.body)?.[1]} fill={colors[color]} />
    </Svg>
  );
});
