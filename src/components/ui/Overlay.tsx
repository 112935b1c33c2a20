import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

interface OverlayProps {
  label: string;
  /** Another overlay stands on top of this one. */
  isCovered?: boolean;
  onShow?: () => void;
  /** The Android button, or Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, in any orientation, for as long as it is mounted, and takes a screen reader's focus. */
export function Overlay({
  label,
  isCovered,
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
      // A browser keeps the covered one in the page; on a phone the top one is its child.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    />
  );
}
