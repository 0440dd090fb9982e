import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/common';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader />
    </Screen>
  );
}
