import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
