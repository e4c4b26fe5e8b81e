import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Chip } from '../../src/components/ui/Chip';
import { Row } from '../../src/components/ui/Row';
import { Text } from '../../src/components/ui/Text';
import { useServices } from '../../src/hooks/useRuntime';
import type { SignInAsideProps } from '../../src/services/services';

function useReply<T>(url: string): T | undefined {
  const { http } = useServices();
  const [reply, setReply] = useState<{ url: string; data: T }>();
  useEffect(() => {
    http.get<T>(url).then(
      ({ data }) => setReply({ url, data }),
      () => undefined,
    );
  }, [http, url]);
  return reply?.url === url ? reply.data : undefined;
}

/** Lets a newcomer in with the browser alone: the seeded accounts, and the local mailbox's code. */
export function TestLogins({ sent, onEmail, onCode }: SignInAsideProps): ReactElement {
  const logins = useReply<{ logins: { email: string; label: string }[] }>('/dev/logins')?.logins;
  // Each sending has a URL of its own, so that a spent code is never offered.
  const query = new URLSearchParams({ to: sent?.to ?? '', at: String(sent?.at) });
  const mail = useReply<{ latest: { code: string } | null }>(`/dev/mailbox?${query}`)?.latest;

  return (
    <Card label="Test logins (development only)">
      <Row wrap style={{ rowGap: 0 }}>
        {logins?.map((login) => (
          <Chip key={login.email} label={login.label} onPress={() => onEmail(login.email)} />
        ))}
      </Row>
      {sent && mail ? (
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
