import { useRef, useState } from 'react';
import { ZodError } from 'zod';
import { messageOf } from '../services/api/errors';

export interface Task {
  busy: boolean;
  /** Why the last run failed, in words for the student. */
  error: string | null;
  /** Does nothing while an earlier run is under way, so a double tap counts once. */
  run(work: () => Promise<unknown>): void;
  clearError(): void;
}

/** The state of something that a button starts and the student waits for. */
export function useTask(): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      const invalid = failure instanceof ZodError ? failure.issues[0] : undefined;
      setError(invalid?.message ?? messageOf(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, error, run: (work) => void run(work), clearError: () => setError(null) };
}
