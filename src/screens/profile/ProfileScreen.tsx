import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
