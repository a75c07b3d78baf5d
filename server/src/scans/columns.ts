import type { Word } from 'tesseract.js';

/** In heights of the text. */
const COLUMN_GAP = 1.6;
const LINE_GAP = 1.3;
const INDENT = 2;

function boxOf(words: Word[]) {
  const heights = words.map(({ bbox }) => bbox.y1 - bbox.y0).sort((a, b) => a - b);
  return {
    left: words[0]!.bbox.x0,
    right: words.at(-1)!.bbox.x1,
    top: Math.min(...words.map(({ bbox }) => bbox.y0)),
    bottom: Math.max(...words.map(({ bbox }) => bbox.y1)),
    height: heights[Math.floor(heights.length / 2)]!,
  };
}

function splitAtGaps(line: Word[]): Word[][] {
  const { height } = boxOf(line);
  const runs: Word[][] = [];
  line.forEach((word, index) => {
    if (index > 0 && word.bbox.x0 - line[index - 1]!.bbox.x1 < COLUMN_GAP * height) runs.at(-1)!.push(word);
    else runs.push([word]);
  });
  return runs;
}

function isUnder(lower: Word[], upper: Word[]): boolean {
  const [below, above] = [boxOf(lower), boxOf(upper)];
  const height = Math.min(below.height, above.height);
  const offCenter = Math.abs(below.left + below.right - above.left - above.right) / 2;
  const isAligned = Math.min(Math.abs(below.left - above.left), offCenter) < INDENT * height;
  return isAligned && below.top > above.top && below.top - above.bottom < LINE_GAP * height;
}

/**
 * Regroups lines into blocks of text. Tesseract reads straight across a label, which weaves a side column of warnings
 * into the directions.
 */
export function blocksOf(lines: Word[][]): Word[][][] {
  const blocks: Word[][][] = [];
  for (const run of lines.flatMap(splitAtGaps)) {
    const block = blocks.findLast((each) => isUnder(run, each.at(-1)!));
    if (block) block.push(run);
    else blocks.push([run]);
  }
  return blocks;
}
