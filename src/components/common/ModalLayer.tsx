import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

import { ToastHost } from './ToastHost';

type PresentationLock = StoreApi<{ ownerId: string | null }>;

function createPresentationLock(): PresentationLock {
  return createStore<{ ownerId: string | null }>(() => ({ ownerId: null }));
}

function releaseLock(lock: PresentationLock, modalId: string): void {
  if (lock.getState().ownerId === modalId) lock.setState({ ownerId: null });
}

const PresentationLockContext = createContext(createPresentationLock());

export interface ModalLayerProps {
  isVisible: boolean;
  /** The accessible name of the dialog. */
  label: string;
  /** The member asked to close: Android back, Escape, the backdrop or a drag. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A full-screen modal that holds the focus. An iOS view controller presents one modal at a time,
 * so sibling modals share a lock and each waits until the previous one is dismissed. A modal
 * nested in another's children has a lock of its own and appears on top.
 */
export function ModalLayer({
  isVisible,
  label,
  onClose,
  children,
}: ModalLayerProps): ReactElement | null {
  const modalId = useId();
  const isMotionReduced = useReducedMotion();
  const lock = useContext(PresentationLockContext);
  const [nestedLock] = useState(createPresentationLock);
  const isOwner = useStore(lock, ({ ownerId }) => ownerId === modalId);
  const canAcquire = useStore(lock, ({ ownerId }) => isVisible && ownerId === null);

  useEffect(() => {
    if (canAcquire) lock.setState(({ ownerId }) => ({ ownerId: ownerId ?? modalId }));
  }, [canAcquire, lock, modalId]);

  useEffect(() => {
    // Android never calls the `onDismiss` of a Modal.
    if (Platform.OS === 'android' && isOwner && !isVisible) releaseLock(lock, modalId);
  }, [isOwner, isVisible, lock, modalId]);

  useEffect(() => () => releaseLock(lock, modalId), [lock, modalId]);

  if (!isOwner) return null;
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={() => releaseLock(lock, modalId)}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <PresentationLockContext value={nestedLock}>{children}</PresentationLockContext>
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
