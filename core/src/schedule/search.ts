/** A rule between two doses, by their indexes. */
export interface Link {
  first: number;
  second: number;
  allows: (first: number, second: number) => boolean;
}

/** Lower is better. `options` holds one time for each dose that is settled so far. */
export type Cost = (dose: number, time: number, options: readonly number[][]) => number;

/** How many more pairs of times a search may compare. It counts down. */
export interface Budget {
  comparisons: number;
}

function linksByDose(count: number, links: readonly Link[]): Link[][] {
  const byDose = Array.from({ length: count }, (): Link[] => []);
  for (const { first, second, allows } of links) {
    byDose[first]!.push({ first, second, allows });
    byDose[second]!.push({ first: second, second: first, allows: (a, b) => allows(b, a) });
  }
  return byDose;
}

/** Drops the times that no time of a linked dose goes with. False when a dose is left with none, or the budget is spent. */
function narrow(options: number[][], links: Link[][], changed: Iterable<number>, budget: Budget): boolean {
  const pending = new Set(changed);
  for (const dose of pending) {
    pending.delete(dose);
    const own = options[dose]!;
    if (own.length === 0) return false;
    for (const { second, allows } of links[dose]!) {
      if (budget.comparisons < 0) return false;
      const kept = options[second]!.filter((time) =>
        own.some((ownTime) => {
          budget.comparisons--;
          return allows(ownTime, time);
        }),
      );
      if (kept.length === options[second]!.length) continue;
      options[second] = kept;
      pending.add(second);
    }
  }
  return true;
}

/**
 * One time for each dose that keeps every link, by backtracking: the dose with the fewest options goes first, and tries
 * its cheapest time first. Undefined if there is none, or none was found within the budget.
 */
export function findTimes(
  choices: readonly number[][],
  links: readonly Link[],
  cost: Cost,
  budget: Budget,
): number[] | undefined {
  const byDose = linksByDose(choices.length, links);

  function settle(options: number[][]): number[] | undefined {
    const fewest = Math.min(...options.map(({ length }) => (length > 1 ? length : Infinity)));
    const dose = options.findIndex(({ length }) => length === fewest);
    if (dose < 0) return options.flat();
    const ranked = options[dose]!.map((time) => ({ time, cost: cost(dose, time, options) }));
    for (const { time } of ranked.sort((a, b) => a.cost - b.cost)) {
      if (budget.comparisons < 0) return undefined;
      const next = options.map((times, index) => (index === dose ? [time] : times));
      const found = narrow(next, byDose, [dose], budget) && settle(next);
      if (found) return found;
    }
    return undefined;
  }

  const options = [...choices];
  return narrow(options, byDose, options.keys(), budget) ? settle(options) : undefined;
}
