import type { NameEntry } from './name-index';
import { COUNTED, MEASURES, OPENS_DIRECTIONS } from './qualifiers';
import { isNumber, type Word } from './words';

/** Above this, a number before "tablet" is a strength: "Synthroid 50 tablet". */
const LARGEST_USUAL_COUNT = 4;
const LARGEST_COUNT = 12;

const isInjected = (entry?: NameEntry) =>
  entry?.kind !== 'family' && entry?.presentations[0]?.route === 'injection';

/** Whether the directions begin at this word of a line that began with a name. */
export function opensDirections(words: Word[], at: number, named: NameEntry | undefined): boolean {
  const textAt = (index: number) => words[index]?.text ?? '';
  const opensAt = (index: number) =>
    OPENS_DIRECTIONS.has(textAt(index)) || OPENS_DIRECTIONS.has(textAt(index) + textAt(index + 1));
  const { text, gap } = words[at]!;
  if (!isNumber(text)) return opensAt(at);

  const followsStrength = MEASURES.has(textAt(at - 1)) || gap.includes('%');
  const continuesStrength =
    (followsStrength || isNumber(textAt(at - 1))) && /^[-–]?$|\//.test(gap) && text !== '½';
  if (continuesStrength) return false;

  // "1-2" and "1 1/2" are one count.
  const isPartOfCount = (index: number) =>
    isNumber(textAt(index)) && !(parseFloat(textAt(index)) > LARGEST_USUAL_COUNT);
  let next = at + 1;
  while (next < at + 3 && isPartOfCount(next) && (followsStrength || isPartOfCount(at))) next++;
  const unit = textAt(next);
  if (followsStrength) return COUNTED.has(unit) || opensAt(next) || (MEASURES.has(unit) && opensAt(next + 1));
  // Units of an injected drug are the dose, unless they are units per milliliter.
  if (/^u(nits?)?$/.test(unit)) return isInjected(named) && words[next + 1]?.gap.includes('/') === false;
  if (COUNTED.has(unit))
    return !(parseFloat(text) > (unit.endsWith('s') ? LARGEST_COUNT : LARGEST_USUAL_COUNT));
  return /^[12½]$/.test(text) && gap.endsWith(' ') && opensAt(next);
}
