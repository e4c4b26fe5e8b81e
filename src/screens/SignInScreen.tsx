import type { ReactElement } from 'react';
import { Benefits } from '../components/account/Benefits';
import { CodeStep } from '../components/account/CodeStep';
import { Doorway } from '../components/account/Doorway';
import { EmailStep } from '../components/account/EmailStep';
import { Notice } from '../components/ui/Notice';
import { useServices, useSession } from '../hooks/useRuntime';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const { SignInAside } = useServices();
  const notice = useSession((session) => session.notice);
  const signIn = useSignIn();
  return (
    <Doorway
      headline="Practice like it’s&nbsp;test&nbsp;day"
      lead="A question bank for students preparing for the MCAT. Sign in to start a set."
      aside={<Benefits />}
    >
      {notice !== null && <Notice tone="brand" message={notice} />}
      {signIn.sent ? (
        <CodeStep signIn={signIn} sent={signIn.sent} />
      ) : (
        <EmailStep signIn={signIn} />
      )}
      {SignInAside && (
        <SignInAside sent={signIn.sent} onEmail={signIn.typeEmail} onCode={signIn.typeCode} />
      )}
    </Doorway>
  );
}
