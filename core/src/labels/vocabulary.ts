import type { Pack } from '@medq/knowledge';
import type { Span } from './statements';

export type TermKind = 'ingredient' | 'class' | 'property' | 'condition' | 'allergen';

interface Term {
  id: string;
  kind: TermKind;
  /** Brands and abbreviations can be ordinary words in lower case. */
  needsCapital: boolean;
}

export interface TermInText extends Span {
  id: string;
  kind: TermKind;
}

interface Node {
  terms: Term[];
  next: Map<string, Node>;
}

/** The names and label words of everything that the pack knows, word by word. */
export type LabelVocabulary = Node;

const WORD = /[a-z\dαβ]+/g;
const SHORTEST_STEM = 4;

/** Plurals and possessives count as the word itself. */
const singular = (word: string) =>
  word.length > 3 && word.charCodeAt(word.length - 1) === 115 ? word.slice(0, -1) : word;

/** `otherIngredients` are those that only imported labels know. */
export function buildLabelVocabulary(pack: Pack, otherIngredients: readonly string[] = []): LabelVocabulary {
  const root: Node = { terms: [], next: new Map() };
  const add = (id: string, kind: TermKind, phrases: readonly string[] = [], needsCapital = false) => {
    for (const phrase of phrases) {
      let node = root;
      for (const word of (phrase.toLowerCase().match(WORD) ?? []).map(singular)) {
        if (!node.next.has(word)) node.next.set(word, { terms: [], next: new Map() });
        node = node.next.get(word)!;
      }
      const isNew = !node.terms.some((term) => term.id === id && term.kind === kind);
      if (node !== root && isNew) node.terms.push({ id, kind, needsCapital });
    }
  };
  for (const [id, ingredient] of Object.entries(pack.ingredients)) {
    const { aliases = [], variants = [] } = ingredient;
    const brands = [ingredient, ...variants].flatMap((entry) => entry.brands ?? []);
    add(id, 'ingredient', [id, ...aliases.filter((alias) => alias.length > 4)]);
    add(
      id,
      'ingredient',
      brands.filter((brand) => brand.length > 4),
      true,
    );
  }
  for (const id of otherIngredients) add(id, 'ingredient', [id]);
  for (const [id, entry] of Object.entries(pack.classes)) add(id, 'class', entry.labelWords);
  for (const [id, entry] of Object.entries(pack.properties)) add(id, 'property', entry.labelWords);
  for (const [id, entry] of Object.entries(pack.conditions))
    add(id, 'condition', [entry.name, ...(entry.labelWords ?? [])]);
  for (const [id, entry] of Object.entries(pack.allergens)) add(id, 'allergen', entry.labelWords);
  return root;
}

/** The last word of a phrase may be a stem: "beta-adrenergic block" is found in "beta-adrenergic blocking". */
function step(node: Node, word: string): Node | undefined {
  const exact = node.next.get(word);
  if (exact) return exact;
  for (const [stem, next] of node.next) {
    if (stem.length > SHORTEST_STEM && next.terms.length > 0 && word.startsWith(stem)) return next;
  }
  return undefined;
}

/** Every term in the text, the longest at each place: "calcium channel blocker" does not name calcium. */
export function termsIn(vocabulary: LabelVocabulary, text: string): TermInText[] {
  // Lower-casing "İ" would lengthen the text and shift every place after it.
  const lower = text.replaceAll('İ', 'I').toLowerCase();
  const found: TermInText[] = [];
  const words = new RegExp(WORD);
  for (let first = words.exec(lower); first; first = words.exec(lower)) {
    let node = vocabulary.next.get(singular(first[0]));
    if (!node) continue;
    const start = first.index;
    let end = words.lastIndex;
    let longest = { terms: node.terms, end };
    while (node?.next.size) {
      const word = words.exec(lower);
      if (!word || word.index - end > 2 || /[,;:]/.test(lower[end]!)) break;
      node = step(node, singular(word[0]));
      end = words.lastIndex;
      if (node?.terms.length) longest = { terms: node.terms, end };
    }
    words.lastIndex = longest.end;
    if (lower.startsWith('non', start - 4) && start >= 4) continue;
    for (const { id, kind, needsCapital } of longest.terms) {
      if (!needsCapital || text[start] !== lower[start]) found.push({ id, kind, start, end: longest.end });
    }
  }
  return found;
}
