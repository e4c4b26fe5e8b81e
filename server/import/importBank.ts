import { TransactionRollbackError } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { contentHash } from './content';
import { withPassages, type DraftQuestion, type ReportProgress } from './drafts';
import { typesetDrafts } from './formulas';
import type { ReadOptions } from './options';
import { hasErrors, ProblemLog, type Problem } from './problems';
import { readBank } from './readBank';
import { recognize } from './recognize';
import { loadBank, lockBank } from './stored';
import { storeFigures } from './storeFigures';
import { writeBank, type Tally } from './writeBank';

export interface ImportOptions extends ReadOptions {
  skipInvalid?: boolean;
  dryRun?: boolean;
  replace?: boolean;
  onProgress?: ReportProgress;
}

export interface ImportResult extends Tally {
  /** False when errors stopped the import. A dry run reports what a real one would. */
  written: boolean;
  problems: Problem[];
}

async function importDrafts(
  tx: Db,
  all: readonly DraftQuestion[],
  log: ProblemLog,
  options: ImportOptions,
): Promise<Tally | null> {
  const valid = (): DraftQuestion[] =>
    all.filter(
      ({ place, passage }) => !log.isFaulty(place) && !(passage && log.isFaulty(passage.place)),
    );

  await lockBank(tx);
  const bank = await loadBank(tx);
  recognize(all, bank, log, options.replace);
  const figures = await storeFigures(tx, withPassages(all), log, options.onProgress);

  const edited = new Set(withPassages(all));
  for (const draft of withPassages(valid())) {
    const stored = ('body' in draft ? bank.passages : bank.questions).get(draft.id);
    if (stored && stored.contentHash === contentHash(draft, figures.get(draft)))
      edited.delete(draft);
  }
  const math = await typesetDrafts([...edited], log, options.onProgress);

  const drafts = valid();
  if (hasErrors(log.problems) && !(options.skipInvalid && drafts.length > 0)) return null;
  return writeBank(tx, { bank, drafts, edited, figures, math }, options.onProgress);
}

/** Imports files and folders in one transaction, so that the bank never holds half of an import. */
export async function importBank(
  db: Db,
  paths: readonly string[],
  options: ImportOptions = {},
): Promise<ImportResult> {
  const log = new ProblemLog();
  const drafts = await readBank(paths, options, log, options.onProgress);
  const result: ImportResult = {
    written: false,
    problems: log.problems,
    added: 0,
    changed: 0,
    unchanged: 0,
    correctedKeys: [],
    regraded: 0,
  };
  try {
    await db.transaction(async (tx) => {
      const tally = await importDrafts(tx, drafts, log, options);
      if (tally) Object.assign(result, tally, { written: true });
      if (!tally || options.dryRun) tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return result;
}
