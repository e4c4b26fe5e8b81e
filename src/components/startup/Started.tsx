import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { RuntimeContext } from '../../hooks/useRuntime';
import { StudyContext } from '../../hooks/useStudy';
import { RootNavigator } from '../../navigation/RootNavigator';
import type { Runtime } from '../../services/runtime';
import { startAutoSync } from '../../services/sync/autoSync';
import { StudyAlerts } from '../sync/StudyAlerts';
import { SyncBanner, SyncBannerHost } from '../sync/SyncBanner';
import { TopLayer, TopLayerSlot } from '../ui/TopLayer';

export function Started({ runtime }: { runtime: Runtime }): ReactElement {
  const study = useStore(runtime.session, (session) => session.study);
  useEffect(() => (study ? startAutoSync(study) : undefined), [study]);

  return (
    <RuntimeContext value={runtime}>
      <StudyContext value={study}>
        <SyncBannerHost>
          {study && <SyncBanner />}
          <TopLayer value={study && <StudyAlerts />}>
            <RootNavigator />
            <TopLayerSlot />
          </TopLayer>
        </SyncBannerHost>
      </StudyContext>
    </RuntimeContext>
  );
}
