import type { OfflineCopy } from '../../hooks/useSetList';
import type { MenuItem } from '../ui/Menu';
import { formatBytes } from '../ui/wording';

type Action = 'start' | 'remove';

const LABELS: Record<OfflineCopy['state'], Partial<Record<Action, string>>> = {
  not_offered: {},
  none: { start: 'Download' },
  needed: { start: 'Download when online' },
  queued: { remove: 'Cancel download' },
  downloading: { remove: 'Cancel download' },
  ready: { remove: 'Remove download' },
  failed: { start: 'Retry download', remove: 'Cancel download' },
  locked: { remove: 'Remove download' },
};

/** What can be done about a set's download as it stands. */
export function downloadActions(
  copy: OfflineCopy,
  on: Record<Action, () => void>,
): Record<Action, MenuItem | false> {
  const { start, remove } = LABELS[copy.state];
  const detail =
    copy.state === 'ready' ? `Frees ${formatBytes(copy.bytes)}. Your answers stay.` : undefined;
  return {
    start: start !== undefined && { label: start, icon: 'download-outline', onPress: on.start },
    remove: remove !== undefined && {
      label: remove,
      detail,
      icon: 'close-circle-outline',
      onPress: on.remove,
    },
  };
}
