import type { ReactElement } from 'react';
import { LeaveCard } from '../components/account/LeaveCard';
import { AboutCard } from '../components/settings/AboutCard';
import { AccountCard } from '../components/settings/AccountCard';
import { AppearanceFields } from '../components/settings/AppearanceFields';
import { DefaultsCard } from '../components/settings/DefaultsCard';
import { PasskeysCard } from '../components/settings/PasskeysCard';
import { StorageCard } from '../components/settings/StorageCard';
import { SyncCard } from '../components/settings/SyncCard';
import { Card } from '../components/ui/Card';
import { Columns } from '../components/ui/Columns';
import { Screen } from '../components/ui/Screen';
import { useServices, useSession } from '../hooks/useRuntime';

export function SettingsScreen(): ReactElement {
  const { surface } = useServices();
  const user = useSession((session) => session.user);
  return (
    <Screen title="Settings" width="wide">
      <Columns
        left={
          <>
            {user && <AccountCard user={user} />}
            <Card label="Appearance">
              <AppearanceFields />
            </Card>
            <DefaultsCard />
          </>
        }
        right={
          <>
            {surface === 'mobile' && <StorageCard />}
            <SyncCard />
            <PasskeysCard />
            <AboutCard />
            <LeaveCard />
          </>
        }
      />
    </Screen>
  );
}
