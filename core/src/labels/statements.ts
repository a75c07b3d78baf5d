export interface Span {
  start: number;
  end: number;
}

/** A sentence or a list item, without bullets and cross-references at its edges. */
export interface Statement extends Span {
  /** For a list item, the words that open its list. */
  leadIn?: Statement;
  /** It ends with a bare section number, as only the Highlights do. */
  highlights?: boolean;
}

const BULLETS = '•▪■●◦○□❖➢\\uf0b7\\uf0a7';
const SECTION_NUMBERS = '\\( ?\\d{1,2}(?:\\.\\d{1,2})?(?: ?[,;] ?\\d{1,2}(?:\\.\\d{1,2})?){0,9} ?\\)';
const SEE_ALSO = '\\[ ?[Ss]ee [^\\]]{1,300}\\]|\\( ?[Ss]ee (?:[^()]|\\([^()]{0,40}\\)){1,250}\\)';
const NEXT_START = `(?= [A-Z“"${BULLETS}]| \\d|$)`;

/** Group 1: a bullet. Group 2: the section numbers that end a Highlight. Group 3: the end of a sentence. */
const BOUNDARY = new RegExp(
  [
    `([${BULLETS}]| [·o](?= [A-Z]))`,
    `(${SECTION_NUMBERS})(?: ?\\.)?(?= [A-Z${BULLETS}]| \\d{1,2}\\.\\d|$)`,
    `(?:${SEE_ALSO})(?: ?\\.)?${NEXT_START}`,
    `([.?!][”")]?)(?= [A-Z“"(\\[${BULLETS}]| \\d)`,
  ].join('|'),
  'g',
);
const ABBREVIATION =
  /(?:\b(?:e\.g|i\.e|vs|St|Dr|No|Inc|U\.S|approx|al|Fig|[a-z]\.[a-z])|(?:^| )[A-Z](?=\. [a-z]))\./;
const LEADING_DEBRIS = new RegExp(`^(?:[ .,;:\\])–—]|- |${SECTION_NUMBERS}(?= [A-Z]|$)|${SEE_ALSO}){1,12}`);
const LIST_OPENING =
  /\b(?:following(?: [a-z]+){0,4}|patients|women|with|who|who have|in|for|if|if you(?: are| have)?|including|conditions):(?= [A-Za-z])/;
const MAX_STATEMENT = 900;

function endsInAbbreviation(text: string, dot: number): boolean {
  const before = text.slice(Math.max(0, dot - 7), dot + 1);
  return (
    ABBREVIATION.test(before.slice(before.lastIndexOf(' ') + 1)) ||
    (/^ \d\.$/.test(before.slice(-3)) && /[.:] \d\.$/.test(before))
  );
}

/** Flattened tables and lists can run on without a full stop; they are cut between words. */
function cutToLength(text: string, span: Span): Span[] {
  const pieces: Span[] = [];
  let { start } = span;
  while (span.end - start > MAX_STATEMENT) {
    const window = text.slice(start, start + MAX_STATEMENT * 0.75);
    const space = [window.lastIndexOf('; ') + 1, window.lastIndexOf(' ')].find(
      (at) => at > MAX_STATEMENT / 4,
    );
    pieces.push({ start, end: start + (space ?? window.length) });
    start += space ? space + 1 : window.length;
  }
  return [...pieces, { start, end: span.end }];
}

/** Splits one block of single-spaced text. */
export function statementsIn(text: string, block: Span): Statement[] {
  const statements: Statement[] = [];
  const body = text.slice(block.start, block.end);
  let from = 0;
  let isItem = false;
  let leadIn: Statement | undefined;
  /** The list has no bullets, so nothing marks its items but that they follow the colon. */
  let isBareList = false;

  const add = (to: number, highlights: boolean) => {
    const start = from + (LEADING_DEBRIS.exec(body.slice(from, Math.min(to, from + 700)))?.[0].length ?? 0);
    const words = body.slice(start, to).trimEnd();
    if (!/[A-Za-z]{2}/.test(words)) {
      if (highlights && statements.length > 0) statements.at(-1)!.highlights = true;
      return;
    }
    if (isItem) leadIn ??= statements.at(-1);
    else if (!isBareList || /\b(is|are|should|may|can|has been|have been)\b/.test(words.slice(0, 60)))
      leadIn = undefined;

    const colon = isItem || !words.includes(':') ? null : LIST_OPENING.exec(words);
    const offset = block.start + start;
    if (colon) leadIn = { start: offset, end: offset + colon.index + colon[0].length };
    isBareList = colon ? true : isBareList && leadIn !== undefined;
    for (const piece of cutToLength(text, { start: offset, end: offset + words.length })) {
      statements.push({ ...piece, leadIn, highlights });
    }
  };

  for (const { 0: mark, 1: bullet, 2: numbers, 3: stop, index } of body.matchAll(BOUNDARY)) {
    if (stop && endsInAbbreviation(body, index)) continue;
    add(stop ? index + stop.length : index, numbers !== undefined);
    from = index + mark.length;
    if (bullet && leadIn === undefined && !opensList(text, statements.at(-1))) isItem = false;
    else isItem = bullet !== undefined;
  }
  add(body.length, false);
  return statements;
}

/** Bullets after a finished sentence are statements of their own, as in the Highlights. */
const opensList = (text: string, statement: Statement | undefined) =>
  statement !== undefined && !statement.highlights && text[statement.end - 1] !== '.';
