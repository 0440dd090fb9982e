import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

import { blockSecondTap } from '../../store/doubleTapStore';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ToastHost } from './ToastHost';

/** The duration of a modal's fade, and Android's default timeout between two taps. */
const transitionDurationMs = 300;

const usePresentationLock = create<{ ownerId: string | null }>(() => ({ ownerId: null }));

function acquireLock(modalId: string): void {
  usePresentationLock.setState(({ ownerId }) => ({ ownerId: ownerId ?? modalId }));
}

function releaseLock(modalId: string): void {
  usePresentationLock.setState(({ ownerId }) => ({
    ownerId: ownerId === modalId ? null : ownerId,
  }));
}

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
 * so modals share a lock and each waits until the previous one is dismissed. They cannot be nested:
 * iOS leaves the outer one on screen if both are unmounted together.
 */
export function ModalLayer({
  isVisible: isRequested,
  label,
  onClose,
  children,
}: ModalLayerProps): ReactElement | null {
  // A tapped notification or link can cover the screen. Android then dismisses the modal without
  // an event, and the lock would never be released.
  const isVisible = useIsFocused() && isRequested;
  const modalId = useId();
  const isMotionReduced = useReducedMotion();
  const isOwner = usePresentationLock(({ ownerId }) => ownerId === modalId);
  const canAcquire = usePresentationLock(({ ownerId }) => isVisible && ownerId === null);

  useEffect(() => {
    if (canAcquire) acquireLock(modalId);
  }, [canAcquire, modalId]);

  useEffect(() => {
    // Android never calls the `onDismiss` of a Modal.
    if (Platform.OS === 'android' && isOwner && !isVisible) releaseLock(modalId);
  }, [isOwner, isVisible, modalId]);

  useEffect(() => () => releaseLock(modalId), [modalId]);

  // The second tap of a double tap would reach the backdrop or a button of the modal that the first
  // tap opened, or the screen under the modal that it closed.
  useLayoutEffect(() => {
    if (!isOwner || !isVisible) return;
    blockSecondTap(transitionDurationMs);
    return () => blockSecondTap(transitionDurationMs);
  }, [isOwner, isVisible]);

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
      onDismiss={() => releaseLock(modalId)}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        // Without this the view is flattened, and VoiceOver's escape gesture never reaches it.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.root}
      >
        {children}
        {isVisible && <ToastHost />}
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
