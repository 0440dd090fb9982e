import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DateTimeInputProps } from '../../../src/platform/dateTimeInput';
import { fontFamilies, useTheme } from '../../../src/theme';

/** A transparent `datetime-local` input over the field. It becomes visible for keyboard entry. */
export function BrowserDateTimeInput({
  label,
  value,
  isDisabled,
  onChange,
  children,
}: DateTimeInputProps): ReactElement {
  const { colors } = useTheme();
  // Not null during keyboard entry, when the input's value may be incomplete.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  const isTyping = typedValue !== null;

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="datetime-local"
        aria-label={label}
        max="9999-12-31T23:59"
        disabled={isDisabled}
        value={typedValue ?? (value === null ? '' : format(value, "yyyy-MM-dd'T'HH:mm"))}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={({ currentTarget }) => setTypedValue(currentTarget.value)}
        onBlur={() => setTypedValue(null)}
        onChange={({ currentTarget }) => {
          if (isTyping) setTypedValue(currentTarget.value);
          const date = parseISO(currentTarget.value);
          if (isValid(date)) onChange(date);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          padding: 0,
          border: 0,
          cursor: 'pointer',
          opacity: isTyping ? 1 : 0,
          font: `14px ${fontFamilies.regular}`,
          color: colors.textPrimary,
          background: colors.screenBackground,
        }}
      />
    </View>
  );
}
