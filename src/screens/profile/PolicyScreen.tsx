import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function PolicyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
