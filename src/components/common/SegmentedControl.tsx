import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { barMaxFontScale, createThemedStyles, radii, sizes, useIsLargeText } from '../../theme';
import { AppText } from './AppText';
import { OpacityPressable } from './OpacityPressable';

interface SegmentedControlProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <OpacityPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="footnote"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'textPrimary' : 'textTertiary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={barMaxFontScale}
              >
                {option.label}
              </AppText>
            </View>
          </OpacityPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row' },
  // The visible track is 40 pt high inside touch targets of 44 pt.
  track: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: radii.image,
    backgroundColor: colors.controlBackground,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    height: sizes.touchTarget,
    paddingVertical: 4,
    paddingHorizontal: 2,
  },
  equalWidth: { flexBasis: 0 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  selectedSegment: { backgroundColor: colors.selectedSegment },
}));
