import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { RootStackParamList } from '../types/navigation';

export function useExternalPostOpener(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): void {
  void navigationRef;
}
