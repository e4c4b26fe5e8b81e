import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { formulaKey, type FormulaSource, type MathTable } from '@stemlark/domain/richText/formula';
import { formulasIn } from '@stemlark/domain/richText/text';
import type { WorkerReply } from './worker';

const MAX_FORMULAS_PER_TEXT = 200;
const FORMULA_TIMEOUT_MS = 10_000;
const START_TIMEOUT_MS = 120_000;
const WORKER_HEAP_MB = 384;

interface FormulaError {
  /** Which of the texts holds it. */
  textIndex: number;
  tex: string;
  message: string;
}

interface Typesetter {
  /**
   * Typesets every formula in the texts. One that is wrong, too large or too slow is left out of
   * `math` and listed in `errors`, as are all that remain once `signal` aborts.
   */
  typeset(
    texts: readonly string[],
    signal?: AbortSignal,
  ): Promise<{ math: MathTable; errors: FormulaError[] }>;
  close(): void;
}

async function nextMessage(worker: ChildProcess, timeoutMs: number): Promise<unknown> {
  const giveUp = new AbortController();
  const abort = (): void => giveUp.abort();
  // This timer is also what keeps the process alive while the worker is busy.
  const timer = setTimeout(abort, timeoutMs);
  worker.once('exit', abort);
  try {
    const messages: unknown[] = await once(worker, 'message', { signal: giveUp.signal });
    return messages[0];
  } finally {
    clearTimeout(timer);
    worker.off('exit', abort);
  }
}

/**
 * MathJax can't be interrupted, so it runs in a process of its own with capped memory, which is
 * started on first use and replaced when a formula overruns. An idle one holds nothing open.
 */
export function createTypesetter(formulaTimeoutMs: number = FORMULA_TIMEOUT_MS): Typesetter {
  let worker: ChildProcess | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function close(): void {
    worker?.kill('SIGKILL');
    worker = null;
  }

  async function readyWorker(): Promise<ChildProcess> {
    if (worker?.connected) return worker;
    const started = fork(new URL('./worker.ts', import.meta.url), {
      execArgv: ['--import', import.meta.resolve('tsx'), `--max-old-space-size=${WORKER_HEAP_MB}`],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    worker = started;
    started.unref();
    started.channel?.unref();
    await nextMessage(started, START_TIMEOUT_MS).catch((cause: unknown) => {
      close();
      throw new Error('The typesetter did not start.', { cause });
    });
    return started;
  }

  async function ask(source: FormulaSource, signal?: AbortSignal): Promise<WorkerReply> {
    if (signal?.aborted) return { error: 'There was no time left to typeset this formula' };
    const ready = await readyWorker();
    try {
      ready.send(source);
      return (await nextMessage(ready, formulaTimeoutMs)) as WorkerReply;
    } catch {
      close();
      return { error: 'This formula takes too long to typeset' };
    }
  }

  function askInTurn(source: FormulaSource, signal?: AbortSignal): Promise<WorkerReply> {
    const reply = queue.then(() => ask(source, signal));
    queue = reply.catch(() => undefined);
    return reply;
  }

  return {
    close,
    async typeset(texts, signal) {
      const math: MathTable = {};
      const errors: FormulaError[] = [];
      for (const [textIndex, text] of texts.entries()) {
        for (const [position, source] of formulasIn(text).entries()) {
          if (formulaKey(source) in math) continue;
          const reply =
            position < MAX_FORMULAS_PER_TEXT
              ? await askInTurn(source, signal)
              : { error: `A text can hold at most ${MAX_FORMULAS_PER_TEXT} formulas` };
          if ('error' in reply) errors.push({ textIndex, tex: source.tex, message: reply.error });
          else math[formulaKey(source)] = reply.formula;
        }
      }
      return { math, errors };
    },
  };
}
