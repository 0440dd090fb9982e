import { SIGN_IN_CODE_LENGTH } from '@quadwire/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { barMaxFontScale, createThemedStyles, radii, sizes } from '../../theme';
import { extractSignInCode } from '../../utils/signInCode';
import { AppText } from '../common';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < code.length && styles.filledBox,
              isFocused && index === activeIndex && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText
              variant="featuredTitle"
              weight="semibold"
              maxFontSizeMultiplier={barMaxFontScale}
            >
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      {/* maxLength would cut a pasted code with spaces; caretHidden stops pasting on Android. */}
      <TextInput
        aria-label={t('auth.code.label')}
        aria-invalid={isInvalid}
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: 10 },
  box: {
    flex: 1,
    height: sizes.primaryButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.inputBorder,
  },
  filledBox: { borderColor: colors.textPrimary },
  activeBox: { borderWidth: 2, borderColor: colors.textPrimary },
  invalidBox: { borderColor: colors.errorText },
  // iOS delivers no touches, and so no paste menu, to a view with an opacity under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
