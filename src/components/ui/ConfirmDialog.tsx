import type { ReactElement } from 'react';
import { useTask } from '../../hooks/useTask';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something is destroyed, waits for it, and stays open to say so if it fails. */
export function ConfirmDialog({ confirmLabel, onConfirm, ...dialog }: Props): ReactElement {
  const task = useTask();
  const confirm = (): void => task.run(() => onConfirm().then(dialog.onClose));
  return (
    <Dialog
      visible
      {...dialog}
      actions={[{ label: confirmLabel, variant: 'danger', busy: task.busy, onPress: confirm }]}
    >
      {task.error !== null && <Notice tone="bad" message={task.error} />}
    </Dialog>
  );
}
