import type { Pack } from '@medq/knowledge';
import { catalogueOf } from './catalogue';
import { readName, type Reading } from './read-name';
import { saltsOf } from './salts';
import { strengthIn, type StrengthInText } from './strength';

const blank = (text: string) => ';'.repeat(text.length);

/** The strength beside a name. The 12 of "B12" or "12 hour" and the 2 of "2 Advil" are none. */
export function strengthBeside(text: string, { names, directionsAt }: Reading): StrengthInText | undefined {
  if (!/\d/.test(text)) return undefined;
  const rest = names
    .reduce(
      (left, { start, end }) => left.slice(0, start) + blank(left.slice(start, end)) + left.slice(end),
      text,
    )
    .slice(0, directionsAt)
    .replace(/\b(?:12|24)[ -]?(?:h|hr|hour)s?\b|^[1-4] (?=;)/gi, blank);
  return strengthIn(rest);
}

const EDGE_PUNCTUATION = /^[\s,;:|–—-]{1,9}|[\s,;:|(–—-]{1,9}$/g;

/** A line such as "Lisinopril 10 mg, 1 tab daily" as its name, its strength and its directions. */
export function partsOfName(
  pack: Pack,
  text: string,
): { name: string; strength?: string; directions: string } {
  const reading = readName(text, [catalogueOf(pack)], saltsOf(pack));
  const strength = strengthBeside(text, reading);
  const head = text.slice(0, reading.directionsAt);
  const name = strength?.hasUnit ? `${head.slice(0, strength.start)} ${head.slice(strength.end)}` : head;
  const tail = text.slice(reading.directionsAt).trim();
  return {
    name: name
      .replace(/\s+/g, ' ')
      .replace(/ ?\( \)/, '')
      .replace(EDGE_PUNCTUATION, ''),
    strength: strength?.text,
    directions: /\( ?$/.test(head) ? tail.replace(')', '') : tail,
  };
}
