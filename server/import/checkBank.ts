import type { Drawing } from '../figures/source';
import { withPassages, type DraftQuestion, type ReportProgress } from './drafts';
import { drawFigures, figureUses, type FigureUse } from './figures';
import { typesetDrafts } from './formulas';
import type { ReadOptions } from './options';
import { ProblemLog, type Problem } from './problems';
import { readBank } from './readBank';

interface CheckOptions extends ReadOptions {
  onProgress?: ReportProgress;
  onDrawing?: (use: FigureUse, drawing: Drawing) => void;
}

export interface CheckResult {
  questions: DraftQuestion[];
  problems: Problem[];
}

/** Does all that an import does before it needs a database. */
export async function checkBank(
  paths: readonly string[],
  options: CheckOptions = {},
): Promise<CheckResult> {
  const log = new ProblemLog();
  const questions = await readBank(paths, options, log, options.onProgress);
  const drafts = withPassages(questions);
  for await (const [use, drawing] of drawFigures(
    await figureUses(drafts, log),
    log,
    options.onProgress,
  )) {
    options.onDrawing?.(use, drawing);
  }
  await typesetDrafts(drafts, log, options.onProgress);
  return { questions, problems: log.problems };
}
