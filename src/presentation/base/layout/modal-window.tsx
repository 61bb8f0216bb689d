import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface ModalWindowProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's Back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent, edge-to-edge Modal. On iOS, at most one can be open. */
export function ModalWindow({ label, onClose, children }: ModalWindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
