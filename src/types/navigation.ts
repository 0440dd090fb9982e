import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A new value remounts the tab, at its top and without a filter, where that post is. */
export type CategoryTabParams = { publishedPostId: string } | undefined;

export type TabParamList = {
  Home: undefined;
  News: CategoryTabParams;
  Events: CategoryTabParams;
  Extra: CategoryTabParams;
  Submit: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PostDetail: { postId: string };
  EditPost: { postId: string };
  Author: { memberId: string };
  Search: undefined;
  Agenda: undefined;
  Activity: undefined;
  Profile: undefined;
  EditProfile: undefined;
  MyPosts: undefined;
  Bookmarks: undefined;
  ModerationQueue: undefined;
  BlockedMembers: undefined;
  CommunityRules: undefined;
  PrivacyNotice: undefined;
  Account: undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<'Tabs'>
>;

declare global {
  // Types `useNavigation()` throughout the app; React Navigation reads this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
