import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const pressSpring = { duration: 160, dampingRatio: 0.8 };

export interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  /** `opacity` and `transform` are overwritten by the press animation. */
  style?: StyleProp<ViewStyle>;
}

/** A button that shrinks and dims while pressed. Under reduced motion it only dims. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const minScale = useReducedMotion() ? 1 : 0.94;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, minScale]) }],
  }));

  return (
    <SpringPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, pressSpring))}
      style={[style, pressStyle]}
    />
  );
}
