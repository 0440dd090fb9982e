import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import type { DateTimeInputProps } from '../../platform/dateTimeInput';
import { useTheme } from '../../theme';
import { BottomSheet, Button, ScalePressable } from '../common';

/** Android has no combined picker. Cancelling either dialog leaves the value unchanged. */
function openAndroidDialogs(initialValue: Date, onConfirm: (value: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: initialValue,
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onValueChange: (_timeEvent, dateTime) => onConfirm(dateTime),
      }),
  });
}

export function NativeDateTimeInput({
  label,
  value,
  valueText,
  getDefaultValue,
  isDisabled,
  onChange,
  children,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sheetValue, setSheetValue] = useState(getDefaultValue);

  function confirmValue(confirmedValue: Date): void {
    setIsSheetVisible(false);
    onChange(startOfMinute(confirmedValue));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialValue = value ?? getDefaultValue();
    if (Platform.OS === 'android') {
      openAndroidDialogs(initialValue, confirmValue);
    } else {
      setSheetValue(initialValue);
      setIsSheetVisible(true);
    }
  }

  return (
    <>
      <ScalePressable
        aria-label={label}
        aria-valuetext={valueText}
        disabled={isDisabled}
        onPress={openPicker}
      >
        {children}
      </ScalePressable>
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        <DateTimePicker
          mode="datetime"
          display="spinner"
          themeVariant={colorScheme}
          value={sheetValue}
          onValueChange={(_event, date) => setSheetValue(date)}
          style={styles.picker}
        />
        <Button label={t('compose.event.confirmTime')} onPress={() => confirmValue(sheetValue)} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
