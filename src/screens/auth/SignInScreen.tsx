import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
