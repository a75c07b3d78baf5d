import { z } from 'zod';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MIN_SCAN_CHARACTERS = 20;

export const RETAKE_MESSAGE =
  'We could not read enough text. Take the photo again in good light, with the words flat, close and in focus.';

export const recognisedTextSchema = z.object({
  /** Empty when the picture gave only nonsense. */
  text: z.string(),
  /** Words and numbers of the text that may have been misread. */
  doubtful: z.array(z.string()),
  retake: z.boolean(),
});
export type RecognisedText = z.infer<typeof recognisedTextSchema>;

const MIN_LEGIBLE_SHARE = 0.4;
/** A word has a vowel and no long run of consonants, or is a number or a usual abbreviation. */
const LEGIBLE =
  /^(?:\d[\d.,/:-]*[a-z]{0,4}|(?=.*[aeiouy])(?!.*[^aeiouy'’/.-]{6})(?!.*(.)\1\1)[a-z][a-z'’/.-]{2,24}|mg|mcg|ml|po|by|prn|qhs|qd|of|to|in|at|as|or|on|if|is|do|no|rx|a)$/;

/** Whether scanned text is too short or too garbled to make anything of. */
export function needsRetake(text: string): boolean {
  if (text.trim().length < MIN_SCAN_CHARACTERS) return true;
  const words = text.toLowerCase().split(/\s+/);
  const lengthOf = (some: string[]) => some.reduce((sum, word) => sum + word.length, 0);
  const isLegible = (word: string) =>
    word.length < 40 && LEGIBLE.test(word.replace(/^[("'#*•-]+|[)"'.,;:!?%]+$/g, ''));
  return lengthOf(words.filter(isLegible)) < MIN_LEGIBLE_SHARE * lengthOf(words);
}

/** The text in runs, each doubtful word a run of its own, for marking. */
export function markDoubtful(
  text: string,
  doubtful: readonly string[],
): { text: string; isDoubtful: boolean }[] {
  const marked = new Set(doubtful);
  const runs: { text: string; isDoubtful: boolean }[] = [];
  for (const piece of text.split(/(\s+)/)) {
    const last = runs.at(-1);
    if (marked.has(piece) || !last || last.isDoubtful)
      runs.push({ text: piece, isDoubtful: marked.has(piece) });
    else last.text += piece;
  }
  return runs;
}
