import type { ReactElement } from 'react';
import { Doorway } from '../components/account/Doorway';
import { LeaveCard } from '../components/account/LeaveCard';
import { PlanCard } from '../components/account/PlanCard';
import { Group } from '../components/ui/Group';
import { Notice } from '../components/ui/Notice';
import { counted } from '../components/ui/wording';
import { useSession } from '../hooks/useRuntime';
import { useSetList } from '../hooks/useSetList';
import type { RootScreenProps } from '../navigation/routes';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const user = useSession((session) => session.user);
  const { shown: downloaded, total } = useSetList({ status: 'all', downloaded: true });
  const returning = total > 0 || Boolean(user?.subscriptionExpiresAt);
  const downloads = downloaded.length > 0 ? ` and ${counted(downloaded.length, 'download')}` : '';

  return (
    <Doorway
      headline={returning ? 'Your plan has ended' : 'Activate your plan'}
      lead={
        returning
          ? 'Your answers and scores are safe. With an active plan, you pick up where you left off.'
          : 'One plan opens the whole question bank, on your phone and on desktop.'
      }
      aside={
        <Group label="Account" note={user?.email}>
          <LeaveCard />
        </Group>
      }
    >
      {total > 0 && (
        <Notice
          icon="lock-closed-outline"
          message={`${counted(total, 'set')}${downloads} locked`}
          action={{ label: 'View sets', onPress: () => navigation.navigate('LockedSets') }}
        />
      )}
      <PlanCard />
    </Doorway>
  );
}
