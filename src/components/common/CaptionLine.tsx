import type { ReactElement } from 'react';

import { AppText } from './AppText';

const leftToRightMark = '\u200E';

/** Wraps `text` in Unicode isolates, so that its direction does not reorder its neighbors. */
function isolateDirection(text: string | null): string {
  return `\u2068${text}\u2069`;
}

/** Joins the non-empty `parts` with dots. A wrapped line never starts with a dot. */
export function CaptionLine({ parts }: { parts: (string | null)[] }): ReactElement {
  return (
    <AppText variant="caption" color="textTertiary">
      {leftToRightMark + parts.filter(Boolean).map(isolateDirection).join('\u00A0· ')}
    </AppText>
  );
}
