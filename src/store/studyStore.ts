import type { Catalog, CatalogEntry } from '@stemlark/domain/content';
import type { History } from '@stemlark/domain/history';
import type { PracticeSet } from '@stemlark/domain/sets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Download } from '../db/queries/downloads';
import type { PendingChange } from '../db/queries/pendingChanges';

export interface StudyState {
  /** The server's sets with this device's pending changes on top. Includes deleted ones. */
  sets: ReadonlyMap<string, PracticeSet>;
  history: History;
  /** Null until this device's first sync has finished. */
  catalog: Catalog | null;
  entries: ReadonlyMap<string, CatalogEntry>;
  downloads: ReadonlyMap<string, Download>;
  pending: readonly PendingChange[];
  setAside: readonly PendingChange[];
  /** Whether the last attempt to reach the server got through. */
  online: boolean;
  /** Why the last sync failed, or null if it did not. */
  syncError: string | null;
  /** On the device's clock. */
  lastSyncAt: number | null;
  /** Things that the student must be told, oldest first. */
  alerts: readonly Alert[];
}

export interface Alert {
  title: string;
  message: string;
}

export type StudyStore = StoreApi<StudyState>;

export function createStudyStore(): StudyStore {
  return createStore<StudyState>(() => ({
    sets: new Map(),
    history: new Map(),
    ...catalogState(null),
    downloads: new Map(),
    pending: [],
    setAside: [],
    online: true,
    syncError: null,
    lastSyncAt: null,
    alerts: [],
  }));
}

export function catalogState(catalog: Catalog | null): Pick<StudyState, 'catalog' | 'entries'> {
  return { catalog, entries: new Map(catalog?.entries.map((entry) => [entry.id, entry])) };
}

export function raiseAlert(store: StudyStore, alert: Alert): void {
  const { alerts } = store.getState();
  if (!alerts.some(({ message }) => message === alert.message))
    store.setState({ alerts: [...alerts, alert] });
}

export function dismissAlert(store: StudyStore): void {
  store.setState(({ alerts }) => ({ alerts: alerts.slice(1) }));
}
