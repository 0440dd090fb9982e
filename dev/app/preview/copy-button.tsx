import { setStringAsync } from 'expo-clipboard';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useState, type ReactElement } from 'react';

import { IconButton } from '../../../src/components/common';

const CONFIRMATION_DURATION_MS = 1500;

export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    setIsCopied(await setStringAsync(text));
    setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }

  return (
    <IconButton
      label={`${isCopied ? 'Copied' : 'Copy'} ${text}`}
      icon={isCopied ? CheckIcon : CopyIcon}
      iconSize={20}
      color={isCopied ? 'ongoingBadgeText' : 'textSecondary'}
      onPress={copyText}
    />
  );
}
