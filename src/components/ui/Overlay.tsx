import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  label: string;
  onShow?: () => void;
  /** The Android button, or Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, in any orientation, for as long as it is mounted, and takes a screen reader's focus. */
export function Overlay({
  label,
  onClose,
  ...props
}: OverlayProps): ReactElement {
  return (
    <Modal
      {...props}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    />
  );
}
