import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';

interface LogoProps {
  size: number;
  color?: ColorName;
}

/** The mark of assets/logo.svg, in theme colors. */
export function Logo({ size, color = 'textPrimary' }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill={colors[color]}>
      <Rect x={4} y={4} width={18} height={18} rx={5} />
      <Rect x={26} y={4} width={18} height={18} rx={5} />
      <Rect x={4} y={26} width={18} height={18} rx={5} />
      <Path d="M35 26a9 9 0 0 1 9 9v9h-9a9 9 0 0 1 0-18z" fill={colors.likeIcon} />
    </Svg>
  );
}
