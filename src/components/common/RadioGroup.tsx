import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement } from 'react';

import { spacing, useTheme } from '../../theme';
import { FieldFrame } from './FieldFrame';
import { RowGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';

const indicatorSize = 22;

interface RadioGroupProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  /** Also draws `label`, for options that do not explain themselves. */
  isLabelShown?: boolean;
  options: readonly { value: Value; label: string; icon?: Icon; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | number>({
  label,
  isLabelShown = false,
  options,
  value: selectedValue,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <FieldFrame
      label={isLabelShown ? label : undefined}
      hasUnderline={false}
      style={{ gap: spacing.sm }}
    >
      <RowGroup role="radiogroup" aria-label={label}>
        {options.map(({ value, ...rowProps }) => (
          <SettingsRow
            key={value}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onChange(value)}
            trailing={
              value === selectedValue ? (
                <CheckCircleIcon size={indicatorSize} weight="fill" color={colors.textPrimary} />
              ) : (
                <CircleIcon size={indicatorSize} color={colors.inputBorder} />
              )
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
