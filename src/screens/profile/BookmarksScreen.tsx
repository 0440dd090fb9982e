import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function BookmarksScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
