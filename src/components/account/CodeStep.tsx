import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@stemlark/domain/auth';
import { formatClock } from '@stemlark/domain/timing';
import { differenceInSeconds } from 'date-fns';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { fonts, textVariants } from '../../constants/typography';
import type { SignIn } from '../../hooks/useSignIn';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const RESEND_AFTER_SEC = 30;

interface Props {
  signIn: SignIn;
  sent: NonNullable<SignIn['sent']>;
}

export function CodeStep({ signIn, sent }: Props): ReactElement {
  const { sending, checking } = signIn;
  return (
    <Card>
      <Text variant="heading" level={2}>
        Check your email
      </Text>
      <Text color="inkSoft">
        If <Text variant="strong">{sent.to}</Text> has an account, a {CODE_LENGTH}&#8209;digit code
        is on its way. It works for {CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={signIn.code}
        error={checking.error}
        onChangeText={signIn.typeCode}
        onSubmitEditing={signIn.submitCode}
        style={styles.code}
      />
      <Button label="Sign in" busy={checking.busy} onPress={signIn.submitCode} />
      {sending.error !== null && <Notice tone="bad" message={sending.error} />}
      <Row spread wrap gap={0} style={styles.links}>
        <Button
          label="Change email"
          variant="ghost"
          compact
          onPress={() => signIn.typeEmail(signIn.email)}
          style={styles.link}
        />
        <ResendButton key={sent.at} signIn={signIn} sent={sent} />
      </Row>
    </Card>
  );
}

function ResendButton({ signIn, sent }: Props): ReactElement {
  const [wait, setWait] = useState(RESEND_AFTER_SEC);
  useEffect(() => {
    // Read from the clock: timers stop while the student is away in their mail app.
    const tick = (): void =>
      setWait(Math.max(0, RESEND_AFTER_SEC - differenceInSeconds(Date.now(), sent.at)));
    const timer = setInterval(tick, 250);
    return () => clearInterval(timer);
  }, [sent.at]);

  return (
    <Button
      label={wait > 0 ? `Resend in ${formatClock(wait)}` : 'Resend code'}
      variant="ghost"
      compact
      disabled={wait > 0}
      busy={signIn.sending.busy}
      onPress={signIn.sendCode}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.heavy,
    fontSize: textVariants.numeral.fontSize,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
  links: { margin: -space.sm, marginTop: -space.xs },
  link: { paddingHorizontal: space.sm },
});
