import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/common';
import { FeedList } from '../../components/feed/FeedList';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader />
      <FeedList feed="home" />
    </Screen>
  );
}
