import { displayNameSchema, type Passkey } from '@stemlark/domain/auth';
import { useState, type ReactElement } from 'react';
import { usePasskeys } from '../../hooks/usePasskeys';
import { useServices } from '../../hooks/useRuntime';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { NameDialog } from '../ui/NameDialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { formatDate } from '../ui/wording';

export function PasskeysCard(): ReactElement | null {
  const { passkeys: supported, surface } = useServices();
  const { list, retry, add, remove } = usePasskeys();
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<Passkey | null>(null);
  const passkeys = Array.isArray(list) ? list : [];
  // A device that can't make passkeys can still remove one that was made elsewhere.
  if (!supported && passkeys.length === 0) return null;

  return (
    <Card label="Passkeys">
      <Text variant="small">
        Sign in with your face, fingerprint or screen lock instead of an emailed code.
      </Text>
      {list === 'failed' && (
        <Notice
          message="Your passkeys could not be loaded."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {passkeys.map((passkey) => (
        <ListRow
          key={passkey.id}
          icon="key-outline"
          label={passkey.name}
          detail={
            passkey.lastUsedAt
              ? `Last used ${formatDate(passkey.lastUsedAt)}`
              : `Added ${formatDate(passkey.createdAt)}`
          }
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Remove ${passkey.name}`}
              onPress={() => setRemoving(passkey)}
            />
          }
        />
      ))}
      {supported && list !== 'failed' && (
        <Button
          label="Add a passkey"
          icon="add"
          variant="secondary"
          compact
          busy={list === 'loading'}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <NameDialog
          title="Add a passkey"
          message="Name it so you can tell it apart later. Your device will then ask you to confirm."
          initial={surface === 'mobile' ? 'My phone' : 'My computer'}
          schema={displayNameSchema}
          saveLabel="Continue"
          onSave={add}
          onClose={() => setAdding(false)}
        />
      )}
      {removing && (
        <ConfirmDialog
          title="Remove this passkey?"
          message={`“${removing.name}” will no longer sign you in. An emailed code always works.`}
          confirmLabel="Remove passkey"
          onConfirm={() => remove(removing.id)}
          onClose={() => setRemoving(null)}
        />
      )}
    </Card>
  );
}
