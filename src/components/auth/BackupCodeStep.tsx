import {
  BACKUP_CODE_LENGTH,
  formatBackupCode,
  isBackupCode,
  normalizeSignInCode,
} from '@quadwire/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessage';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { extractBackupCode } from '../../utils/signInCode';
import { FormField } from '../common';
import { CodeStepFrame } from './CodeStepFrame';

/** Replaces the digits while a limit on wrong codes is reached. */
export function BackupCodeStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function submitCode(): void {
    const code = normalizeSignInCode(text);
    if (isBackupCode(code)) flow.verifyCode(code);
    else setIsMalformed(true);
  }

  function getFieldError(): string | undefined {
    if (isMalformed) return t('auth.backupCode.malformed', { length: BACKUP_CODE_LENGTH });
    if (flow.error === null || isConnectionError(flow.error)) return undefined;
    return getErrorMessage(flow.error);
  }

  return (
    <CodeStepFrame
      flow={flow}
      title={t('auth.backupCode.title')}
      explanation={t('auth.backupCode.explanation')}
      description={t('auth.backupCode.description', { email: flow.email })}
      canSubmit={text !== ''}
      onSubmit={submitCode}
    >
      <FormField
        label={t('auth.backupCode.label')}
        placeholder={formatBackupCode('X'.repeat(BACKUP_CODE_LENGTH))}
        value={text}
        error={getFieldError()}
        onChangeText={(nextText) => {
          flow.clearError();
          setIsMalformed(false);
          setText(extractBackupCode(nextText));
        }}
        onSubmitEditing={submitCode}
        submitBehavior="submit"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </CodeStepFrame>
  );
}
