import type { Icon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles, radii, sizes, useTheme, type ColorName } from '../../theme';
import { NewDot } from '../feed/NewDot';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

interface IconButtonProps extends Omit<ScalePressableProps, 'children' | 'disabled'> {
  icon: Icon;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  weight?: IconWeight;
  iconSize?: number;
  /** Draws a tinted circle behind the icon. */
  hasBackground?: boolean;
  /** Marks the icon with a dot. `label` must say what it means. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  color = 'textPrimary',
  weight,
  iconSize = sizes.icon,
  hasBackground = false,
  hasDot = false,
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      {...pressableProps}
      disabled={isDisabled}
      style={[styles.target, hasBackground && styles.background, style]}
    >
      <ButtonIcon
        size={iconSize}
        weight={weight}
        color={colors[isDisabled ? 'inputBorder' : color]}
      />
      {hasDot && <NewDot style={styles.dot} />}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  background: { backgroundColor: colors.controlBackground },
  dot: { position: 'absolute', top: 8, right: 8 },
}));
