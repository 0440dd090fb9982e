import { countCodePoints, normalizeText } from '@quadwire/contract';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles, sizes, spacing, typography, useTheme } from '../../theme';
import { FieldFrame } from './FieldFrame';

const singleParagraphProps: TextInputProps = {
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
};

interface FormFieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that validation rejects it and nothing is cut off. */
  characterLimit?: number;
  /** Shows "Optional" in place of the counter while the field is not being edited. */
  isOptional?: boolean;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  /** Wraps and grows like `multiline`, but Return ends the editing. */
  isSingleParagraph?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function FormField({
  label,
  error,
  characterLimit,
  isOptional = false,
  isLabelHidden = false,
  isSingleParagraph = false,
  multiline = isSingleParagraph,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function getHint(): string | undefined {
    if (isOptional && !isFocused && !error) return t('common.optional');
    if (characterLimit === undefined) return undefined;
    const length = countCodePoints(normalizeText(inputProps.value));
    return t('common.characterCount', { length, maxLength: characterLimit });
  }

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={getHint()}
      error={error}
      isFocused={isFocused}
      style={containerStyle}
    >
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.textPrimary}
        multiline={multiline}
        {...(isSingleParagraph && singleParagraphProps)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, multiline && styles.multiline, style]}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight on one line: iOS would draw the text below the center.
  input: {
    minHeight: sizes.touchTarget + 2,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
}));
