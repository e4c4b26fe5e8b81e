import { CODE_LENGTH, codeSchema, emailSchema } from '@stemlark/domain/auth';
import { useState } from 'react';
import { useAccount } from './useRuntime';
import { useTask, type Task } from './useTask';

export interface SignIn {
  email: string;
  code: string;
  /** Where and when the last code went; null until one is asked for. */
  sent: { to: string; at: number } | null;
  sending: Task;
  checking: Task;
  prompting: Task;
  /** Also goes back from the code to the address. */
  typeEmail(email: string): void;
  /** Keeps the digits of whatever is typed or pasted, and signs in once they are all there. */
  typeCode(text: string): void;
  sendCode(): void;
  submitCode(): void;
  signInWithPasskey(): void;
}

export function useSignIn(): SignIn {
  const account = useAccount();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<SignIn['sent']>(null);
  const sending = useTask();
  const checking = useTask();
  const prompting = useTask();

  const clearErrors = (): void =>
    [sending, checking, prompting].forEach((task) => task.clearError());
  const check = (digits: string): void =>
    checking.run(() => account.signInWithCode(emailSchema.parse(email), codeSchema.parse(digits)));

  return {
    email,
    code,
    sent,
    sending,
    checking,
    prompting,
    submitCode: () => check(code),

    typeEmail(text) {
      clearErrors();
      setEmail(text);
      setSent(null);
    },

    typeCode(text) {
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      // A stray key after a wrong code must not spend another of its few tries.
      if (digits === code) return;
      clearErrors();
      setCode(digits);
      if (digits.length === CODE_LENGTH) check(digits);
    },

    sendCode() {
      clearErrors();
      sending.run(async () => {
        const to = emailSchema.parse(email);
        await account.sendCode(to);
        setCode('');
        setSent({ to, at: Date.now() });
      });
    },

    signInWithPasskey() {
      clearErrors();
      prompting.run(account.signInWithPasskey);
    },
  };
}
