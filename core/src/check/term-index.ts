import { distance } from 'fastest-levenshtein';

/** The words of a typed term, whatever its case, accents, punctuation or plural. */
export const termWords = (text: string): string[] =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => (word.length > 3 ? word.replace(/(?<!s)s$/, '') : word));

/** Word order does not count: "diabetes, type 2" is "type 2 diabetes". */
const keyOf = (words: readonly string[]) => [...words].sort().join(' ');

/** A short list of everyday terms (conditions, allergens), each with several names. */
export class TermIndex<Entry> {
  private readonly names: { words: string[]; joined: string; entry: Entry }[];
  private readonly byKey = new Map<string, Entry>();

  /** `fillers` are words that say nothing about which term is meant. The first entry to claim a name keeps it. */
  constructor(
    entries: readonly (readonly [Entry, readonly string[]])[],
    private readonly fillers: ReadonlySet<string>,
  ) {
    this.names = entries.flatMap(([entry, names]) =>
      names.map(termWords).map((words) => ({ words, joined: words.join(''), entry })),
    );
    const claim = (key: string, entry: Entry) => this.byKey.has(key) || this.byKey.set(key, entry);
    for (const { words, joined, entry } of this.names)
      [keyOf(words), joined].forEach((key) => claim(key, entry));
    for (const { words, entry } of this.names) claim(keyOf(this.telling(words)), entry);
    this.byKey.delete('');
  }

  telling(words: readonly string[]): string[] {
    return words.filter((word) => !this.fillers.has(word));
  }

  /** The entry that the text names, exactly but for fillers. */
  find(text: string): Entry | undefined {
    const words = termWords(text);
    return (
      this.byKey.get(keyOf(words)) ??
      this.byKey.get(words.join('')) ??
      this.byKey.get(keyOf(this.telling(words)))
    );
  }

  /** The entries whose whole name stands somewhere in a longer text. Abbreviations are too easily other words. */
  within(text: string): Entry[] {
    const typed = new Set(termWords(text));
    const named = this.names.filter(
      ({ words, joined }) => joined.length > 2 && words.every((word) => typed.has(word)),
    );
    return [...new Set(named.map(({ entry }) => entry))];
  }

  /** The entry that the text is a slip of the keys away from. */
  nearest(text: string): Entry | undefined {
    const typed = this.telling(termWords(text)).join('');
    const allowed = typed.length > 8 ? 2 : typed.length > 4 ? 1 : 0;
    const near = this.names
      .filter(({ joined }) => Math.abs(joined.length - typed.length) <= allowed)
      .map(({ joined, entry }) => ({ entry, edits: distance(typed, joined) }))
      .filter(({ edits }) => edits <= allowed);
    return near.sort((x, y) => x.edits - y.edits)[0]?.entry;
  }

  /** Entries for a term being typed, best first. */
  search(query: string, limit: number): Entry[] {
    const typed = termWords(query);
    if (typed.length === 0) return [];
    const start = typed.join('');
    const hits = this.names
      .filter(({ words }) => typed.every((part) => words.some((word) => word.startsWith(part))))
      .sort((x, y) => Number(y.joined.startsWith(start)) - Number(x.joined.startsWith(start)))
      .map(({ entry }) => entry);
    const ranked = [this.find(query), ...hits, hits.length === 0 ? this.nearest(query) : undefined];
    return [...new Set(ranked.filter((entry) => entry !== undefined))].slice(0, limit);
  }
}
