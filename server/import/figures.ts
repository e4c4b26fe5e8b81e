/** Draws the figures that drafts show, each source once. */
import { drawFigure, sourceHash } from '../figures/draw';
import { PHONE_WIDTH, type Drawing } from '../figures/source';
import { batches, groupBy } from './collections';
import { figureNames, textsOf, type Draft, type DraftFigure, type ReportProgress } from './drafts';
import { messageOf, type ProblemLog } from './problems';

const DRAWN_AT_ONCE = 4;
/** Shrunk to a phone from wider than this, a 12-point label falls under 9 points. */
const MAX_LEGIBLE_WIDTH = (PHONE_WIDTH * 12) / 9;

export interface FigureUse {
  draft: Draft;
  name: string;
  figure: DraftFigure;
  sourceHash: string;
}

export async function figureUses(drafts: readonly Draft[], log: ProblemLog): Promise<FigureUse[]> {
  const uses: FigureUse[] = [];
  for (const draft of drafts) {
    for (const name of figureNames(textsOf(draft))) {
      const figure = draft.figures.get(name);
      try {
        if (!figure) throw new Error('This file defines no figure of that name.');
        uses.push({ draft, name, figure, sourceHash: await sourceHash(figure.source) });
      } catch (error) {
        log.error(draft.place, `Figure ${name}: ${messageOf(error)}`);
      }
    }
  }
  return uses;
}

async function drawOnce(
  uses: readonly FigureUse[],
  log: ProblemLog,
): Promise<[FigureUse, Drawing][]> {
  const [use] = uses;
  if (!use) return [];
  try {
    const drawing = await drawFigure(use.figure.source);
    if (!drawing.onCard && drawing.width > MAX_LEGIBLE_WIDTH) {
      log.warn(
        use.draft.place,
        `Figure ${use.name} is ${drawing.width} wide, so its labels are small on a phone. Bring it near ${PHONE_WIDTH}.`,
      );
    }
    return [[use, drawing]];
  } catch (error) {
    for (const { draft, name } of uses)
      log.error(draft.place, `Figure ${name} cannot be drawn: ${messageOf(error).trim()}`);
    return [];
  }
}

/** Yields each drawing with its first use, and logs an error on every use of one that fails. */
export async function* drawFigures(
  uses: readonly FigureUse[],
  log: ProblemLog,
  onProgress?: ReportProgress,
): AsyncGenerator<[FigureUse, Drawing]> {
  const sources = [...groupBy(uses, (use) => use.sourceHash).values()];
  let done = 0;
  for (const batch of batches(sources, DRAWN_AT_ONCE)) {
    yield* (await Promise.all(batch.map((same) => drawOnce(same, log)))).flat();
    done += batch.length;
    onProgress?.({ step: 'Drawing figures', done, total: sources.length });
  }
}
