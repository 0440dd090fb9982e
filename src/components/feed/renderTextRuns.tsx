import type { ReactElement, ReactNode } from 'react';

import { useTheme, type TextVariant } from '../../theme';
import type { TextRuns } from '../../utils/postExcerpt';
import { AppText } from '../common';

function Emphasis({ text, variant }: { text: string; variant: TextVariant }): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      testID="matched-word"
      variant={variant}
      weight="bold"
      style={{ backgroundColor: colors.eventChipBackground }}
    >
      {text}
    </AppText>
  );
}

/** Returns the children of an `AppText` of the same `variant`. */
export function renderTextRuns(runs: TextRuns, variant: TextVariant): ReactNode {
  if (runs.length === 1) return runs[0];
  return runs.map((text, index) =>
    index % 2 === 0 ? text : <Emphasis key={index} text={text} variant={variant} />,
  );
}
