import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/common';

export function NewsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader />
    </Screen>
  );
}
