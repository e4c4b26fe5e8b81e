import type { RichAssets } from '@stemlark/domain/content';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { figureDrawings, figureFiles } from '../db/schema/bank';
import { sha256, type Draft, type ReportProgress } from './drafts';
import { drawFigures, figureUses } from './figures';
import type { ProblemLog } from './problems';

/** Draws and stores the figures that the bank doesn't have yet, and returns each draft's own. */
export async function storeFigures(
  tx: Db,
  drafts: readonly Draft[],
  log: ProblemLog,
  onProgress?: ReportProgress,
): Promise<Map<Draft, RichAssets['figures']>> {
  const uses = await figureUses(drafts, log);
  const known = await tx
    .select()
    .from(figureDrawings)
    .where(
      isAnyOf(
        figureDrawings.sourceHash,
        uses.map((use) => use.sourceHash),
      ),
    );
  const drawings = new Map(known.map(({ sourceHash, ...drawing }) => [sourceHash, drawing]));

  const undrawn = uses.filter((use) => !drawings.has(use.sourceHash));
  for await (const [{ sourceHash }, { light, dark, ...frame }] of drawFigures(
    undrawn,
    log,
    onProgress,
  )) {
    const drawing = { ...frame, light: sha256(light), dark: sha256(dark) };
    await tx
      .insert(figureFiles)
      .values([
        { hash: drawing.light, bytes: light },
        { hash: drawing.dark, bytes: dark },
      ])
      .onConflictDoNothing();
    await tx.insert(figureDrawings).values({ sourceHash, ...drawing });
    drawings.set(sourceHash, drawing);
  }

  const figures = new Map<Draft, RichAssets['figures']>();
  for (const { draft, name, figure, sourceHash } of uses) {
    const drawing = drawings.get(sourceHash);
    if (drawing)
      figures.set(draft, {
        ...figures.get(draft),
        [name]: { caption: figure.caption, alt: figure.alt, ...drawing },
      });
  }
  return figures;
}
