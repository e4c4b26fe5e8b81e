import { nameFor } from '@stemlark/domain/builder/contents';
import { availableCount } from '@stemlark/domain/builder/counts';
import { drawSet } from '@stemlark/domain/builder/draw';
import { planFrom, revised, type Plan, type Prefill } from '@stemlark/domain/builder/plan';
import { poolOf, shuffleBank, type Pool } from '@stemlark/domain/builder/pool';
import type { CatalogEntry } from '@stemlark/domain/content';
import { timeLimitSec } from '@stemlark/domain/timing';
import { useMemo, useRef, useState } from 'react';
import { usePreferences } from '../store/preferencesStore';
import { useServices } from './useRuntime';
import { useStudy, useStudyActions } from './useStudy';

export interface Builder {
  plan: Plan;
  pool: Pool;
  available: number;
  /** The very questions that `create` will put in the set. */
  drawn: CatalogEntry[];
  /** What the set will be called; null while no question matches. */
  name: string | null;
  change(change: Partial<Plan>): void;
  /** The new set's id, or null if it could not be saved or has been made already. */
  create(options: { download: boolean }): Promise<string | null>;
}

export function useBuilder(prefill: Prefill = {}): Builder {
  const { surface, newId } = useServices();
  const study = useStudyActions();
  const catalog = useStudy((state) => state.catalog);
  const history = useStudy((state) => state.history);
  const sets = useStudy((state) => state.sets);
  const created = useRef(false);

  const [plan, setPlan] = useState(() => {
    const { defaultMode, defaultTiming } = usePreferences.getState();
    return planFrom(prefill, { mode: defaultMode, timing: defaultTiming }, surface);
  });
  const shuffled = useMemo(() => shuffleBank(catalog?.entries ?? [], Math.random), [catalog]);
  const pool = useMemo(() => poolOf(shuffled, history, sets.values()), [shuffled, history, sets]);
  const drawn = useMemo(() => drawSet(pool, plan), [pool, plan]);
  const taken = useMemo(
    () => [...sets.values()].flatMap((set) => (set.deleted ? [] : set.name)),
    [sets],
  );
  const name = drawn.length > 0 ? nameFor(drawn, taken) : null;

  return {
    plan,
    pool,
    drawn,
    name,
    available: availableCount(pool, plan),
    change: (change) => setPlan((current) => revised(current, change, surface)),

    async create({ download }) {
      // Stays set after a success: the second tap of a double tap can land as the screen leaves.
      if (created.current || name === null) return null;
      created.current = true;
      const setId = newId();

      created.current = await study.save({
        entity: 'create',
        setId,
        name,
        questionIds: drawn.map((entry) => entry.id),
        mode: plan.mode,
        timing: plan.timing,
        timeLimitSec: timeLimitSec(drawn, plan.timing),
        createdOn: surface,
      });
      if (!created.current) return null;
      if (download) await study.downloads.add(setId);
      return setId;
    },
  };
}
