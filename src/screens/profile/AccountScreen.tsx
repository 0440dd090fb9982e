import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function AccountScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
