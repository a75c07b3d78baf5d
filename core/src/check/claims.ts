import type { Pack } from '@medq/knowledge';
import { matchingSelector, termsOf, type Traits } from '../pack/traits';
import type { Claim } from './cite';
import { perTraits } from './per-traits';

/** An ingredient's classes, narrowest first. */
export const classesIn = perTraits((pack, traits) =>
  [...traits.keys()].filter((id) => Object.hasOwn(pack.classes, id)).reverse(),
);

/** What another label would have to name for its passage to be about this ingredient under these selectors. */
export function claimAbout(
  pack: Pack,
  { id, traits }: { id: string; traits: Traits },
  selectors: readonly string[],
  cues: readonly string[],
): Claim {
  const used = termsOf(matchingSelector(traits, selectors) ?? id).filter(({ excluded }) => !excluded);
  return { subjects: [id, ...used.map((term) => term.id)], alsoKnownAs: classesIn(pack, traits), cues };
}
