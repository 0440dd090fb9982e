import { countCodePoints, TEXT_LIMITS } from '@quadwire/contract';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import type { PostFormState } from '../../hooks/compose/usePostForm';
import { spacing, typography } from '../../theme';
import { FormField } from '../common';

interface PostTextFieldProps extends Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  form: PostFormState;
  name: 'title' | 'body' | 'eventLocation' | 'imageAltText';
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

/** A text field that wraps and grows. Only in `body` does Return insert a line break. */
export function PostTextField({ form, name, ...fieldProps }: PostTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, touched, setFieldValue, setFieldTouched } = form.formik;
  const value = values[name];
  const characterLimit = TEXT_LIMITS[name].max;
  const isErrorShown = touched[name] || countCodePoints(value) > characterLimit;
  const acceptsLineBreaks = name === 'body';
  return (
    <FormField
      label={t(`compose.fields.${name}.label`)}
      placeholder={t(`compose.fields.${name}.placeholder`)}
      value={value}
      error={isErrorShown ? errors[name] : undefined}
      characterLimit={characterLimit}
      multiline
      // The form scrolls instead of the field, which lets it keep the caret above the keyboard.
      scrollEnabled={false}
      isSingleParagraph={!acceptsLineBreaks}
      readOnly={form.isSubmitting}
      onChangeText={(text) => void setFieldValue(name, text)}
      onBlur={() => {
        if (value !== '') void setFieldTouched(name);
      }}
      containerStyle={acceptsLineBreaks && styles.filling}
      style={acceptsLineBreaks && [styles.filling, styles.fourLines]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  fourLines: { minHeight: 4 * typography.body.lineHeight + 2 * spacing.md },
});
