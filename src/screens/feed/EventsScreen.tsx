import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/common';

export function EventsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader />
    </Screen>
  );
}
