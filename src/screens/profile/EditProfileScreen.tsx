import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function EditProfileScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
