import type { ReactElement } from 'react';
import { commonWords } from '../../constants/words/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { UiText } from './UiText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog title={title} onClose={onCancel}>
      <UiText tone="muted">{message}</UiText>
      <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
      <Button kind="secondary" label={commonWords.cancel} onPress={onCancel} />
    </Dialog>
  );
}
