import { SetupError } from '../settings';

/** Ends a command. What the operator can fix is said plainly; a bug keeps its stack. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}

/** Resolves on Ctrl-C or SIGTERM. npm repeats a Ctrl-C to its child, so a second one is ignored. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
