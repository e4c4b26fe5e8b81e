/** Reaching an exact count with groups that should stay whole: subset sum, on small numbers. */

type Sized = { readonly length: number };

export function totalSize(groups: readonly Sized[]): number {
  return groups.reduce((sum, group) => sum + group.length, 0);
}

/** Every total up to `limit` that whole groups can make. */
export function wholeTotals(groups: readonly Sized[], limit: number): ReadonlySet<number> {
  return contenders(groups, limit).reduce(
    (totals, group) => including(totals, group, limit),
    NOTHING,
  );
}

/**
 * The earliest whole groups that make exactly `target`. When no choice of them does, it is the
 * earliest groups with the last one cut short.
 */
export function pack<T>(groups: readonly (readonly T[])[], target: number): (readonly T[])[] {
  // From the back, so that each group knows what the groups after it can make.
  let totals = NOTHING;
  const steps = contenders(groups, target)
    .reverse()
    .map((group) => {
      const later = totals;
      totals = including(later, group, target);
      return { group, later };
    })
    .reverse();

  const exact = totals.has(target);
  const taken: (readonly T[])[] = [];
  let left = target;
  for (const { group, later } of steps) {
    if (left <= 0 || (exact && !later.has(left - group.length))) continue;
    taken.push(group.slice(0, left));
    left -= group.length;
  }
  return taken;
}

/**
 * Shares `target` among piles as evenly as whole groups allow. Only when that can't be done does
 * one pile get a share that needs a cut. The piles must hold at least `target` between them.
 */
export function evenShares(piles: readonly (readonly Sized[])[], target: number): number[] {
  const whole = piles.map((pile) => [...wholeTotals(pile, target)]);
  const withOneCut = (): Split[] =>
    piles.flatMap((pile, cut) => {
      const any = Array.from({ length: Math.min(totalSize(pile), target) + 1 }, (_, size) => size);
      return (
        evenestSplit(
          whole.map((sizes, index) => (index === cut ? any : sizes)),
          target,
        ) ?? []
      );
    });
  const best = evenestSplit(whole, target) ?? withOneCut().sort((a, b) => a.squares - b.squares)[0];
  return best?.shares ?? [];
}

/** For a given total, the sum of the squares is least when the shares are most alike. */
interface Split {
  shares: number[];
  squares: number;
}

function evenestSplit(choices: readonly (readonly number[])[], target: number): Split | undefined {
  let byTotal = new Map<number, Split>([[0, { shares: [], squares: 0 }]]);
  for (const sizes of choices) {
    const next = new Map<number, Split>();
    for (const [total, split] of byTotal) {
      for (const size of sizes) {
        const squares = split.squares + size * size;
        if (total + size > target || squares >= (next.get(total + size)?.squares ?? Infinity))
          continue;
        next.set(total + size, { shares: [...split.shares, size], squares });
      }
    }
    byTotal = next;
  }
  return byTotal.get(target);
}

const NOTHING: ReadonlySet<number> = new Set([0]);

function including(totals: ReadonlySet<number>, group: Sized, limit: number): ReadonlySet<number> {
  if (totals.size > limit) return totals;
  const next = new Set(totals);
  for (const total of totals) if (total + group.length <= limit) next.add(total + group.length);
  return next;
}

/** Once groups of one size could fill the limit by themselves, more of that size add nothing. */
function contenders<G extends Sized>(groups: readonly G[], limit: number): G[] {
  const filled: number[] = [];
  return groups.filter(({ length }) => {
    const before = filled[length] ?? 0;
    filled[length] = before + length;
    return before < limit;
  });
}
