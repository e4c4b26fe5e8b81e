import type { ReactElement } from 'react';
import { usePaywall } from '../../hooks/usePaywall';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Benefits } from './Benefits';

export function PlanCard(): ReactElement {
  const { canPurchase, busyWith, problem, start } = usePaywall();
  return (
    <Card accent>
      <Text variant="heading" level={2}>
        Stemlark Full Access
      </Text>
      <Benefits />
      {canPurchase ? (
        <Button
          label="Subscribe"
          busy={busyWith === 'purchase'}
          onPress={() => start('purchase')}
        />
      ) : (
        <Text color="inkSoft">
          Your prep provider activates this plan. Once they have, choose Restore.
        </Text>
      )}
      <Button
        label="Restore"
        variant={canPurchase ? 'secondary' : 'primary'}
        busy={busyWith === 'restore'}
        onPress={() => start('restore')}
      />
      {problem !== null && <Notice message={problem} />}
    </Card>
  );
}
