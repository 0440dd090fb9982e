import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/common';

export function ExtraScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader />
    </Screen>
  );
}
