import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type ModalController = {
  isVisible: boolean;
  /** Starts the exit animation. `nextAction` runs after it, when iOS can present another modal or screen. */
  closeModal: (nextAction?: () => void) => void;
  handleDismissed: () => void;
};

/** Controls a modal that opens when it mounts. `onClosed` tells the parent to unmount it. */
export function useModalController(onClosed: () => void): ModalController {
  const [isVisible, setIsVisible] = useState(true);
  const nextActionRef = useRef<() => void>(undefined);
  return {
    isVisible,
    closeModal(nextAction) {
      nextActionRef.current ??= nextAction;
      Keyboard.dismiss();
      setIsVisible(false);
    },
    handleDismissed() {
      onClosed();
      nextActionRef.current?.();
    },
  };
}
