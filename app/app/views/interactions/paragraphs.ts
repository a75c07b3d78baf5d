import type { LabelSection } from '@medq/core';

export interface Paragraph {
  text: string;
  isCited: boolean;
}

/** A section's whole text, broken where its passages end, with the quote as a paragraph of its own. */
export function paragraphsOf(
  { text, passages }: Pick<LabelSection, 'text' | 'passages'>,
  quote?: string,
): Paragraph[] {
  const quoteStart = quote ? text.indexOf(quote) : -1;
  const quoteEnd = quote && quoteStart >= 0 ? quoteStart + quote.length : -1;

  const breaks = new Set([0, text.length, quoteStart, quoteEnd]);
  let position = 0;
  for (const passage of passages) {
    const start = text.indexOf(passage.text, position);
    if (start < 0) continue;
    position = start + passage.text.length;
    if (position <= quoteStart || position >= quoteEnd) breaks.add(position);
  }
  return [...breaks]
    .filter((at) => at >= 0)
    .sort((first, second) => first - second)
    .map((start, index, all) => ({
      text: text.slice(start, all[index + 1]).trim(),
      isCited: start === quoteStart,
    }))
    .filter((paragraph) => paragraph.text !== '');
}
