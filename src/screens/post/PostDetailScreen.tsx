import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function PostDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
