import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const minVisibilityMs = 3500;
const visibilityMsPerCharacter = 70;

let visibleMessage: string | null = null;

/** Shows `message` above the tab bar, long enough to read, and announces it to screen readers. */
export function showToast(message: string): void {
  visibleMessage = message;
  presentVisibleToast();
  AccessibilityInfo.announceForAccessibility(message);
}

/** Presents the current toast on the topmost host. A closing modal calls it to hand its toast on. */
export function presentVisibleToast(): void {
  if (visibleMessage === null) return;
  Toast.show({
    type: 'message',
    text1: visibleMessage,
    visibilityTime: Math.max(minVisibilityMs, visibleMessage.length * visibilityMsPerCharacter),
    onHide: () => {
      visibleMessage = null;
    },
  });
}
