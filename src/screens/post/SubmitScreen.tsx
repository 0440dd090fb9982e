import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/common';

export function SubmitScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader />
    </Screen>
  );
}
