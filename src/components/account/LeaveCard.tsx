import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useAccount } from '../../hooks/useRuntime';
import { useStudy } from '../../hooks/useStudy';
import { useTask } from '../../hooks/useTask';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { counted } from '../ui/wording';

/** The two ways out of an account, which a student has with or without a plan. */
export function LeaveCard(): ReactElement {
  const { signOut, deleteAccount } = useAccount();
  const downloads = useStudy((state) => state.downloads.size);
  const unsent = useStudy((state) => state.syncError !== null && state.pending.length > 0);
  const [asking, setAsking] = useState<'sign-out' | 'delete' | null>(null);
  const leaving = useTask();
  const close = (): void => setAsking(null);

  return (
    <Card style={styles.card}>
      <ListRow
        icon="log-out-outline"
        label={leaving.busy ? 'Signing out…' : 'Sign out'}
        disabled={leaving.busy}
        onPress={() => (unsent || downloads > 0 ? setAsking('sign-out') : leaving.run(signOut))}
      />
      {leaving.error !== null && <Notice tone="bad" message={leaving.error} />}
      <ListRow
        icon="trash-outline"
        label="Delete my account"
        destructive
        onPress={() => setAsking('delete')}
      />
      {asking === 'sign-out' && (
        <ConfirmDialog
          title="Sign out?"
          message={
            unsent
              ? 'Some of your work has not been sent yet. It stays on this device, and is sent when you next sign in here.'
              : `This removes ${counted(downloads, 'download')} from this phone. Your sets and answers stay in your account.`
          }
          confirmLabel="Sign out"
          onConfirm={signOut}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          title="Delete your account?"
          message="This erases your sets, answers, tutor chats and passkeys, and ends your plan. It can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={deleteAccount}
          onClose={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
});
