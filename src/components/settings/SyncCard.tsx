import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useStudy, useStudyActions } from '../../hooks/useStudy';
import { useTask } from '../../hooks/useTask';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { counted, formatDay } from '../ui/wording';
import { SetAsideChanges } from './SetAsideChanges';

export function SyncCard(): ReactElement {
  const { sync } = useStudyActions();
  const waiting = useStudy((state) => state.pending.length);
  const error = useStudy((state) => state.syncError);
  const lastSyncAt = useStudy((state) => state.lastSyncAt);
  const task = useTask();
  const upToDate = waiting === 0 && error === null && lastSyncAt !== null;
  const behind = waiting > 0 ? `${counted(waiting, 'change')} to send` : 'Nothing to send';

  return (
    <Card label="Sync">
      <ListRow
        icon={upToDate ? 'cloud-done-outline' : 'cloud-upload-outline'}
        iconTone={upToDate ? 'good' : 'warn'}
        label={upToDate ? 'Up to date' : behind}
        detail={
          lastSyncAt === null
            ? 'Not synced yet'
            : `${formatDay(lastSyncAt)} at ${format(lastSyncAt, 'p')}`
        }
        trailing={
          <Button
            label="Sync now"
            variant="secondary"
            compact
            busy={task.busy}
            onPress={() => task.run(sync)}
          />
        }
      />
      {error !== null && <Notice icon="cloud-offline-outline" message={error} />}
      <SetAsideChanges />
    </Card>
  );
}
