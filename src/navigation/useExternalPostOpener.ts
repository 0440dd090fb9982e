import { POST_LINK_SEGMENT } from '@quadwire/contract';
import { CommonActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useServices } from '../platform/services';
import type { RootStackParamList } from '../types/navigation';

type NavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

// The host is not checked: the system delivers only the app's scheme and its associated domain.
const postLinkPattern = new RegExp(`^[^?#]*/${POST_LINK_SEGMENT}/([\\w-]{1,64})/?(?:[?#]|$)`);

/** Shows the post above Home. Returns false if the signed-in stack is not mounted. */
function showPost(navigationRef: NavigationRef, postId: string): boolean {
  if (!navigationRef.isReady()) return false;
  const state = navigationRef.getRootState();
  if (state?.routes[0]?.name !== 'Tabs') return false;

  const mountedPostRoute = state.routes.find(
    ({ name, params = {} }) =>
      name === 'PostDetail' && 'postId' in params && params.postId === postId,
  );
  // One action, so that a screen with unsaved changes can defer it as a whole. Routes that keep
  // their keys stay mounted.
  const routes = [
    { ...state.routes[0], params: { screen: 'Home' } },
    mountedPostRoute ?? { name: 'PostDetail', params: { postId } },
  ];
  navigationRef.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  return true;
}

/** Opens the post of a tapped notification or link once, after sign-in if necessary. */
export function useExternalPostOpener(navigationRef: NavigationRef): void {
  const { pushService } = useServices();

  useEffect(() => {
    let pendingPostId: string | null = null;

    function openPost(postId: string | null): void {
      pendingPostId = null;
      if (postId !== null && !showPost(navigationRef, postId)) pendingPostId = postId;
    }

    function openLink(url: string | null): void {
      // Otherwise the link would open again if the navigator were remounted.
      clearInitialURL();
      const postId = url?.match(postLinkPattern)?.[1];
      if (postId !== undefined) openPost(postId);
    }

    const removeStateListener = navigationRef.addListener('state', () => openPost(pendingPostId));
    const linkSubscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    openLink(getLinkingURL());
    const removeOpenHandler = pushService.onOpen(openPost);

    return () => {
      removeStateListener();
      linkSubscription.remove();
      removeOpenHandler();
    };
  }, [navigationRef, pushService]);
}
