import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { SegmentedControl } from '../common';

interface ListFilterProps<Value extends string> {
  label: string;
  /** Replaces "All". */
  allLabel?: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A segmented control above a list: "All", then `options`. */
export function ListFilter<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: ListFilterProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl<Value | 'all'>
      label={label}
      options={[{ value: 'all', label: allLabel ?? t('feed.all') }, ...options]}
      value={value ?? 'all'}
      onChange={(selectedValue) => onChange(selectedValue === 'all' ? undefined : selectedValue)}
      style={styles.filter}
    />
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: sizes.screenMargin, marginTop: 2, marginBottom: spacing.xs },
});
