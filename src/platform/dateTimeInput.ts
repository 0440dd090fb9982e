import type { ReactNode } from 'react';

export interface DateTimeInputProps {
  /** The accessible name, and the title of the picker. */
  label: string;
  value: Date | null;
  /** `value` as a screen reader speaks it. */
  valueText: string;
  /** Returns the time at which the picker opens while `value` is null. */
  getDefaultValue: () => Date;
  isDisabled: boolean;
  onChange: (value: Date) => void;
  /** The visible content of the control. */
  children: ReactNode;
}
