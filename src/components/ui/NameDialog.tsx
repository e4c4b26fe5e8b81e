import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useTask } from '../../hooks/useTask';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

const anyName = z.string().trim().min(1, 'Enter a name.');

interface Props {
  title: string;
  message?: string;
  initial: string;
  schema?: z.ZodType<string>;
  maxLength?: number;
  saveLabel?: string;
  /** The dialog stays, with what was typed, if this rejects or resolves to false. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({
  initial,
  schema = anyName,
  maxLength,
  saveLabel = 'Save',
  onSave,
  ...dialog
}: Props): ReactElement {
  const [name, setName] = useState(initial);
  const task = useTask();
  const save = (): void =>
    task.run(async () => {
      if ((await onSave(schema.parse(name))) !== false) dialog.onClose();
    });

  return (
    <Dialog
      visible
      {...dialog}
      sticky={name !== initial}
      actions={[{ label: saveLabel, busy: task.busy, onPress: save }]}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        maxLength={maxLength}
        value={name}
        error={task.error}
        onChangeText={(text) => {
          setName(text);
          task.clearError();
        }}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
