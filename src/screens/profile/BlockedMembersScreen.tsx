import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function BlockedMembersScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
