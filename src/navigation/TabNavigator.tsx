import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useCurrentUserRefresh } from '../hooks/app/useCurrentUserRefresh';
import { usePhotoRecovery } from '../hooks/compose/usePhotoRecovery';
import { useFeedSync } from '../hooks/feed/useFeedSync';
import { usePushTokenSync } from '../hooks/push/usePushTokenSync';
import { EventsScreen } from '../screens/feed/EventsScreen';
import { ExtraScreen } from '../screens/feed/ExtraScreen';
import { HomeScreen } from '../screens/feed/HomeScreen';
import { NewsScreen } from '../screens/feed/NewsScreen';
import { SubmitScreen } from '../screens/post/SubmitScreen';
import type { CategoryTabParams, TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function getTabId({ params }: { params: CategoryTabParams }): string | undefined {
  return params?.publishedPostId;
}

/** The bottom of the signed-in stack. It is mounted once per session, and so are its hooks. */
export function TabNavigator(): ReactElement {
  useCurrentUserRefresh();
  useFeedSync();
  usePushTokenSync();
  usePhotoRecovery();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="News" component={NewsScreen} getId={getTabId} />
      <Tab.Screen name="Events" component={EventsScreen} getId={getTabId} />
      <Tab.Screen name="Extra" component={ExtraScreen} getId={getTabId} />
      <Tab.Screen name="Submit" component={SubmitScreen} />
    </Tab.Navigator>
  );
}
