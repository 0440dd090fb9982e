import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme';
import { RowGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';

const indicatorSize = 22;

interface RadioGroupProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Icon; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value: selectedValue,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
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
  );
}
