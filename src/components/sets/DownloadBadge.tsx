import type { ReactElement } from 'react';
import type { OfflineCopy } from '../../hooks/useSetList';
import { Badge } from '../ui/Badge';

export function DownloadBadge({ copy }: { copy: OfflineCopy }): ReactElement | null {
  const needed = <Badge label="Download needed" tone="warn" />;
  switch (copy.state) {
    case 'not_offered':
    case 'none':
      return null;
    case 'needed':
      return needed;
    case 'queued':
      return (
        <>
          {!copy.online && needed}
          <Badge label="Queued" icon="time-outline" />
        </>
      );
    case 'downloading':
      return (
        <Badge
          label={`Downloading ${Math.floor(copy.progress * 100)}%`}
          icon="arrow-down"
          tone="brand"
        />
      );
    case 'ready':
      return <Badge label="Downloaded" icon="arrow-down-circle" />;
    case 'failed':
      return <Badge label={copy.error} icon="alert-circle" tone="bad" />;
    case 'locked':
      return <Badge label="Download locked" icon="lock-closed" tone="warn" />;
  }
}
