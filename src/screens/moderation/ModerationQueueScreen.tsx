import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function ModerationQueueScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
