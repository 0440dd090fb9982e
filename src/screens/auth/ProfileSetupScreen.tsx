import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function ProfileSetupScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
