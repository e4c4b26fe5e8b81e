import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useRuntime';
import type { SignIn } from '../../hooks/useSignIn';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function EmailStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { passkeys } = useServices();
  const { sending, prompting } = signIn;
  return (
    <Card>
      <TextField
        label="Email"
        placeholder="you@school.edu"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={sending.busy}
        value={signIn.email}
        error={sending.error}
        onChangeText={signIn.typeEmail}
        onSubmitEditing={signIn.sendCode}
      />
      <Button label="Send code" busy={sending.busy} onPress={signIn.sendCode} />
      {passkeys && (
        <Button
          label="Use a passkey"
          icon="finger-print"
          variant="secondary"
          busy={prompting.busy}
          onPress={signIn.signInWithPasskey}
        />
      )}
      {prompting.error !== null && <Notice tone="bad" message={prompting.error} />}
      <Text variant="small" color="inkMuted">
        No account yet? Your prep provider or school sets one up for you.
      </Text>
    </Card>
  );
}
