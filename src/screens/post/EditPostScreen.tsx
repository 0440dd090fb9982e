import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function EditPostScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
