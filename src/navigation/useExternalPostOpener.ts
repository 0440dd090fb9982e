import { POST_LINK_SEGMENT, type NotificationKind } from '@quadwire/contract';
import { CommonActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { queryClient } from '../api/queryClient';
import { useServices } from '../platform/services';
import type { RootStackParamList } from '../types/navigation';

type NavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

// The host is not checked: the system delivers only the app's scheme and its associated domain.
const postLinkPattern = new RegExp(`^[^?#]*/${POST_LINK_SEGMENT}/([\\w-]{1,64})/?(?:[?#]|$)`);

type Destination =
  | { name: 'PostDetail'; params: { postId: string } }
  | { name: 'Activity' | 'ModerationQueue'; params?: undefined };

function getDestination(postId: string | null, kind?: string): Destination {
  if (kind === ('report_received' satisfies NotificationKind)) return { name: 'ModerationQueue' };
  const hasPost = postId !== null && kind !== ('event_deleted' satisfies NotificationKind);
  return hasPost ? { name: 'PostDetail', params: { postId } } : { name: 'Activity' };
}

/** Shows `destination` above Home. Returns false if the signed-in stack is not mounted. */
function showDestination(navigationRef: NavigationRef, destination: Destination): boolean {
  if (!navigationRef.isReady()) return false;
  const state = navigationRef.getRootState();
  if (state?.routes[0]?.name !== 'Tabs') return false;

  const mountedRoute = state.routes.find(
    ({ name, params = {} }) =>
      name === destination.name && Reflect.get(params, 'postId') === destination.params?.postId,
  );
  // A notification says that something has changed, so a screen that stays mounted loads again.
  if (mountedRoute) void queryClient.invalidateQueries();
  // One action, so that a screen with unsaved changes can defer it as a whole. Routes that keep
  // their keys stay mounted.
  const routes = [{ ...state.routes[0], params: { screen: 'Home' } }, mountedRoute ?? destination];
  navigationRef.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  return true;
}

/** Opens the destination of a tapped notification or link once, after sign-in if necessary. */
export function useExternalPostOpener(navigationRef: NavigationRef): void {
  const { pushService } = useServices();

  useEffect(() => {
    let pendingDestination: Destination | null = null;

    function openDestination(destination: Destination | null): void {
      pendingDestination = null;
      if (destination !== null && !showDestination(navigationRef, destination)) {
        pendingDestination = destination;
      }
    }

    function openLink(url: string | null): void {
      // Otherwise the link would open again if the navigator were remounted.
      clearInitialURL();
      const postId = url?.match(postLinkPattern)?.[1];
      if (postId !== undefined) openDestination(getDestination(postId));
    }

    const removeStateListener = navigationRef.addListener('state', () =>
      openDestination(pendingDestination),
    );
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    openLink(getLinkingURL());
    const removeOpenHandler = pushService.onOpen((...tap) =>
      openDestination(getDestination(...tap)),
    );

    return () => {
      removeStateListener();
      linkSubscription.remove();
      removeOpenHandler();
    };
  }, [navigationRef, pushService]);
}
