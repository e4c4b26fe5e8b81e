import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Chip } from '../../src/components/ui/Chip';
import { Row } from '../../src/components/ui/Row';
import { Text } from '../../src/components/ui/Text';
import { useServices } from '../../src/hooks/useRuntime';
import type { SignInAsideProps } from '../../src/services/services';

const POLL_MS = 1000;

function usePolled<T>(url: string): T | undefined {
  const { http } = useServices();
  const [reply, setReply] = useState<{ url: string; data: T }>();
  useEffect(() => {
    const ask = (): void =>
      void http.get<T>(url).then(
        ({ data }) => setReply({ url, data }),
        () => undefined,
      );
    ask();
    const timer = setInterval(ask, POLL_MS);
    return () => clearInterval(timer);
  }, [http, url]);
  return reply?.url === url ? reply.data : undefined;
}

/** Lets a newcomer in with the browser alone: the seeded accounts, and the local mailbox's code. */
export function TestLogins({ email, onEmail, onCode }: SignInAsideProps): ReactElement {
  const logins = usePolled<{ logins: { email: string; label: string }[] }>('/dev/logins')?.logins;
  const address = email.trim().toLowerCase();
  const mail = usePolled<{ latest: { to: string; code: string } | null }>(
    `/dev/mailbox?to=${encodeURIComponent(address)}`,
  )?.latest;

  return (
    <Card label="Test logins (development only)">
      <Row wrap style={{ rowGap: 0 }}>
        {logins?.map((login) => (
          <Chip key={login.email} label={login.label} onPress={() => onEmail(login.email)} />
        ))}
      </Row>
      {mail?.to === address ? (
        <Button
          compact
          variant="secondary"
          icon="mail-open-outline"
          label={`Use mailed ${mail.code}`}
          onPress={() => onCode(mail.code)}
        />
      ) : (
        <Text variant="small">
          Pick a student and send a code. The local mailbox shows it here.
        </Text>
      )}
    </Card>
  );
}
