import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../theme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const thumbTravel = 20;

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'label' | 'icon' | 'description' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch: the whole row is the touch target and the accessible element. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? thumbTravel : 0, { duration: 160 }) }],
  }));
  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.activeTrack,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 2, borderRadius: radii.full, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.textPrimary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.screenBackground,
  },
}));
