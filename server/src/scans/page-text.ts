import { needsRetake, type RecognisedText, type ScanType } from '@medq/core';
import type { Page, Word } from 'tesseract.js';
import { blocksOf } from './columns';

const SURE = 75;
/** A misread digit changes a dose and looks as right as any other, so numbers are doubted sooner. */
const SURE_OF_NUMBER = 90;
const MIN_SURE_SHARE = 0.35;
const MIN_SURE_CHARACTERS = 15;

/** What logos, circled letters and rules are read as. */
const NO_TEXT = /^(?:[©®™][)]?|[~=_—-]*[~=_][~=_—-]*)$/;

export interface PageReading {
  lines: Word[][];
  /** The characters in words that were read with confidence, and their share of all. */
  sureCharacters: number;
  sureShare: number;
}

const isDoubtful = ({ text, confidence }: Word) => confidence < (/\d/.test(text) ? SURE_OF_NUMBER : SURE);
/** Tesseract can read some sideways text, but the order of its lines is then not to be trusted. */
const isLevel = ({ bbox }: Word) => bbox.x1 - bbox.x0 >= bbox.y1 - bbox.y0;
const lengthOf = (words: Word[]) => words.reduce((sum, { text }) => sum + text.length, 0);

/** Edges, bar codes and shadows come out as lines of stray marks. */
const isStrayMarks = (line: Word[]) =>
  line.every((word) => !/[a-z\d]/i.test(word.text) || (isDoubtful(word) && !/\d|[a-z]{3}/i.test(word.text)));

export function readingOf(page: Page): PageReading {
  const lines = (page.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.lines))
    .map(({ words }) => words.filter(({ text }) => !NO_TEXT.test(text)))
    .filter((line) => !isStrayMarks(line));
  const words = lines.flat().filter(({ text }) => text.length > 2);
  const sureCharacters = lengthOf(words.filter((word) => word.confidence >= SURE && isLevel(word)));
  return { lines, sureCharacters, sureShare: sureCharacters / (lengthOf(words) || 1) };
}

export function recognisedTextOf(
  { lines, sureCharacters, sureShare }: PageReading,
  type: ScanType,
): RecognisedText {
  if (sureShare < MIN_SURE_SHARE) return { text: '', doubtful: [], retake: true };
  const text = (type === 'label' ? blocksOf(lines) : [lines])
    .map((block) => block.map((line) => line.map((word) => word.text).join(' ')).join('\n'))
    .join('\n\n');
  const doubtful = lines.flat().filter(isDoubtful);
  return {
    text,
    doubtful: [...new Set(doubtful.map((word) => word.text))],
    retake: sureCharacters < MIN_SURE_CHARACTERS || needsRetake(text),
  };
}
