import type { ReactElement } from 'react';

import { Screen, StackHeader } from '../../components/common';

export function MyPostsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
