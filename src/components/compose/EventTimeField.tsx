import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClock } from '../../hooks/common/useClock';
import type { PostFormState } from '../../hooks/compose/usePostForm';
import { useServices } from '../../platform/services';
import { spacing } from '../../theme';
import { formatEventDateTime } from '../../utils/eventTimeFormat';
import { AppText, FieldFrame, IconButton } from '../common';

/** At the default text size. Two fields that do not fit side by side are stacked. */
const minFieldWidth = 160;

interface EventTimeFieldProps {
  form: PostFormState;
  name: 'eventStart' | 'eventEnd';
}

export function EventTimeField({ form, name }: EventTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { fontScale } = useWindowDimensions();
  const { values, errors, touched, setFieldValue } = form.formik;
  const value = values[name];
  const isEnd = name === 'eventEnd';
  const label = t(`compose.fields.${name}.label`);
  const valueText = useClock((nowMs) =>
    value === null ? t(`compose.fields.${name}.placeholder`) : formatEventDateTime(value, nowMs),
  );

  function getDefaultValue(): Date {
    const { eventStart } = values;
    return addHours(isEnd && eventStart !== null ? eventStart : startOfHour(Date.now()), 1);
  }

  return (
    <FieldFrame
      label={label}
      hint={isEnd ? t('common.optional') : undefined}
      error={touched[name] || value !== null ? errors[name] : undefined}
      style={[styles.field, { flexBasis: minFieldWidth * fontScale }]}
    >
      <View style={styles.row}>
        <View style={styles.input}>
          <DateTimeInput
            label={label}
            value={value === null ? null : new Date(value)}
            valueText={valueText}
            getDefaultValue={getDefaultValue}
            isDisabled={form.isSubmitting}
            onChange={(date) => void setFieldValue(name, date.toISOString())}
          >
            <AppText color={value === null ? 'textTertiary' : 'textPrimary'} style={styles.value}>
              {valueText}
            </AppText>
          </DateTimeInput>
        </View>
        {isEnd && value !== null && (
          <IconButton
            icon={XCircleIcon}
            iconSize={18}
            weight="fill"
            color="inputBorder"
            label={t('compose.event.clearEnd')}
            isDisabled={form.isSubmitting}
            onPress={() => void setFieldValue(name, null)}
            style={styles.clearButton}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
  value: { paddingVertical: spacing.md },
  // Only the 18 pt icon takes up width; the rest of its touch target overlaps.
  clearButton: { marginHorizontal: -13 },
});
