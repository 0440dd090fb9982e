import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from './AppText';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="errorText">
      {message}
    </AppText>
  );
}
