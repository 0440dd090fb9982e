import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { ReminderOfferDialog } from '../components/push/ReminderOfferDialog';
import { useCommunityConfig } from '../hooks/app/useCommunityConfig';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AuthorScreen } from '../screens/author/AuthorScreen';
import { AgendaScreen } from '../screens/feed/AgendaScreen';
import { SearchScreen } from '../screens/feed/SearchScreen';
import { ModerationQueueScreen } from '../screens/moderation/ModerationQueueScreen';
import { EditPostScreen } from '../screens/post/EditPostScreen';
import { PostDetailScreen } from '../screens/post/PostDetailScreen';
import { AccountScreen } from '../screens/profile/AccountScreen';
import { BlockedMembersScreen } from '../screens/profile/BlockedMembersScreen';
import { BookmarksScreen } from '../screens/profile/BookmarksScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { MyPostsScreen } from '../screens/profile/MyPostsScreen';
import { PolicyScreen } from '../screens/profile/PolicyScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { useSessionStore } from '../store/sessionStore';
import { useTheme } from '../theme';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useExternalPostOpener } from './useExternalPostOpener';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const navigationTheme = useNavigationTheme();
  const sessionStage = useSessionStore(({ user }) => {
    if (user === null) return 'signedOut';
    return user.displayName === null ? 'profileIncomplete' : 'signedIn';
  });
  useExternalPostOpener(navigationRef);
  // Loaded at launch, so that it is cached if the connection drops later.
  useCommunityConfig();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {sessionStage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {sessionStage === 'profileIncomplete' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {sessionStage === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PostDetail" component={PostDetailScreen} />
            <Stack.Screen name="EditPost" component={EditPostScreen} />
            <Stack.Screen name="Author" component={AuthorScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Agenda" component={AgendaScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="MyPosts" component={MyPostsScreen} />
            <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
            <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
            <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
          </>
        )}
        {/* Available at every stage; the key closes them when the stage changes. */}
        <Stack.Group navigationKey={sessionStage}>
          <Stack.Screen name="CommunityRules" component={PolicyScreen} />
          <Stack.Screen name="PrivacyNotice" component={PolicyScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {sessionStage === 'signedIn' && <ReminderOfferDialog />}
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.textPrimary,
        background: colors.screenBackground,
        card: colors.screenBackground,
        text: colors.textPrimary,
        border: colors.separator,
        notification: colors.likeIcon,
      },
    }),
    [colorScheme, colors],
  );
}
