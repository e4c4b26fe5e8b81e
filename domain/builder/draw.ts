import { SECTIONS, type Section } from '../blueprint';
import type { CatalogEntry } from '../content';
import { matchingCells } from './counts';
import { drawLikeTheExam } from './examMix';
import { evenShares, pack, totalSize } from './packing';
import type { Filters, Plan } from './plan';
import { IN_SOURCE, type Candidate, type Pool, type Unit } from './pool';

type Order = Filters & Pick<Plan, 'count' | 'shape'>;

/** A set's questions, section by section, with a passage's questions adjacent and in authored order. */
export function drawSet(pool: Pool, order: Order): CatalogEntry[] {
  const cells = new Set(matchingCells(pool, order));
  const inSource = IN_SOURCE[order.source];
  const matching = narrowed(pool.units, ({ cell, stat }) => cells.has(cell) && inSource(stat));

  const drawn =
    order.shape === 'passage' ? onePassage(pool, matching, order) : upToCount(matching, order);
  return inSetOrder(matching, new Set(drawn.flat()));
}

/** Unused questions that wait in another open set come last, so sets built ahead don't overlap. */
function isSpokenFor(candidate: Candidate, order: Order): boolean {
  return order.source === 'unused' && candidate.inOpenSet;
}

function upToCount(matching: readonly Unit[], order: Order): Unit[] {
  const free = narrowed(matching, (candidate) => !isSpokenFor(candidate, order));
  const shortfall = order.count - totalSize(free);
  if (shortfall <= 0) return acrossSections(free, order.count, order);

  const rest = narrowed(matching, (candidate) => isSpokenFor(candidate, order));
  return [...free, ...acrossSections(rest, Math.min(shortfall, totalSize(rest)), order)];
}

function acrossSections(units: readonly Unit[], count: number, order: Order): Unit[] {
  // The map takes its order from the shuffle, so no section always gets the odd question.
  const piles = new Map<Section, Record<'passage' | 'discrete', Unit[]>>();
  for (const unit of units) {
    const cell = unit[0]?.cell;
    if (!cell) continue;
    if (!piles.has(cell.section)) piles.set(cell.section, { passage: [], discrete: [] });
    piles.get(cell.section)?.[cell.format].push(unit);
  }

  const sections = [...piles].map(([section, pile]) => ({
    section,
    ...pile,
    all: pile.passage.concat(pile.discrete),
  }));
  const shares = evenShares(
    sections.map(({ all }) => all),
    count,
  );
  return sections.flatMap(({ section, passage, discrete, all }, index) => {
    const share = shares[index] ?? 0;
    return order.shape === 'blueprint'
      ? drawLikeTheExam(section, passage, discrete, share)
      : pack(all, share);
  });
}

/** Prefers a passage that the filters and the other open sets have left whole. */
function onePassage(pool: Pool, matching: readonly Unit[], order: Order): Unit[] {
  const passages = matching.filter((unit) => unit[0]?.cell.format === 'passage');
  const free = passages.filter((unit) => !unit.some((candidate) => isSpokenFor(candidate, order)));
  const whole = new Set(pool.units);
  const best = free.find((unit) => whole.has(unit)) ?? free[0] ?? passages[0];
  return best ? [best.slice(0, order.count)] : [];
}

/** Drops the questions that fail `keep`. A unit that loses none stays the same object. */
function narrowed(units: readonly Unit[], keep: (candidate: Candidate) => boolean): Unit[] {
  const kept: Unit[] = [];
  for (const unit of units) {
    if (unit.every(keep)) kept.push(unit);
    else if (unit.some(keep)) kept.push(unit.filter(keep));
  }
  return kept;
}

function inSetOrder(units: readonly Unit[], drawn: ReadonlySet<Candidate>): CatalogEntry[] {
  const entries: CatalogEntry[] = [];
  for (const unit of units) {
    if (entries.length === drawn.size) break;
    for (const candidate of unit) if (drawn.has(candidate)) entries.push(candidate.entry);
  }
  return entries.sort((a, b) => SECTIONS.indexOf(a.section) - SECTIONS.indexOf(b.section));
}
