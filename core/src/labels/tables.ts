import type { LabelTable } from './contract';
import { singleSpaced } from './record';

const TAG = /<(\/?)([a-zA-Z]+)([^<>]*)>/g;
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' };
const MAX_SPAN = 40;

const decode = (text: string) =>
  text.replace(/&(?:#x([\da-f]{1,5})|#(\d{1,6})|(amp|lt|gt|quot|apos|nbsp));/gi, (_, hex, decimal, name) =>
    name ? ENTITIES[name.toLowerCase()]! : String.fromCodePoint(hex ? parseInt(hex, 16) : Number(decimal)),
  );

export interface TableCell {
  text: string;
  columns: number;
  rows: number;
}

const spanOf = (attributes: string, pattern: RegExp) =>
  Math.min(MAX_SPAN, Math.max(1, Number(pattern.exec(attributes)?.[1] ?? 1)));

/** A table's cells as they are written. Markup is read leniently, since converted labels hold HTML as well as XML. */
export function readTableCells(markup: string): {
  caption: string;
  rows: TableCell[][];
  footer: TableCell[][];
} {
  const caption = { text: '' };
  const rows: TableCell[][] = [];
  const footer: TableCell[][] = [];
  let target = rows;
  let open: { text: string } | undefined;
  let position = 0;
  for (const { 0: tag, 1: closing, 2: name, 3: attributes = '', index } of markup.matchAll(TAG)) {
    if (open && index > position) open.text += ` ${markup.slice(position, index)}`;
    position = index + tag.length;
    if (name === 'tfoot') target = closing ? rows : footer;
    else if (name === 'tr' && !closing) target.push([]);
    else if (name === 'caption' && (open === undefined || open === caption))
      open = closing ? undefined : caption;
    else if (name === 'td' || name === 'th') {
      const cell = closing
        ? undefined
        : {
            text: '',
            columns: spanOf(attributes, /colspan="?(\d+)/),
            rows: spanOf(attributes, /rowspan="?(\d+)/),
          };
      if (cell) target.at(-1)?.push(cell);
      open = cell;
    }
  }
  for (const cell of [caption, ...rows.flat(), ...footer.flat()]) cell.text = singleSpaced(decode(cell.text));
  return { caption: caption.text, rows, footer };
}

export const textOfRow = (cells: readonly TableCell[]): string =>
  singleSpaced(cells.map((cell) => cell.text).join(' '));

/** A table as a grid, for showing. */
export function readLabelTable(markup: string): LabelTable {
  const { caption, rows, footer } = readTableCells(markup);
  const grid: string[][] = rows.map(() => []);
  rows.forEach((cells, rowIndex) => {
    let column = 0;
    for (const cell of cells) {
      while (grid[rowIndex]![column] !== undefined) column++;
      for (const row of grid.slice(rowIndex, rowIndex + cell.rows)) {
        for (let offset = 0; offset < cell.columns; offset++) row[column + offset] = cell.text;
      }
    }
  });
  return {
    caption: caption || undefined,
    rows: grid.map((row) => Array.from(row, (text) => text ?? '')).filter((row) => row.some(Boolean)),
    footnotes: footer.map(textOfRow).filter(Boolean),
  };
}
