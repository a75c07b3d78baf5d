import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, brotliDecompressSync, constants } from 'node:zlib';
import { isWarningField, type LabelText } from '@medq/core';

// The fastest level that still shrinks a label to a third: compressing is much of an import's time.
const FAST = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: 2 ** 16 };
const WHOLE = { chunkSize: 2 ** 17 };

export const compress = (value: unknown): Promise<Buffer> =>
  promisify(brotliCompress)(JSON.stringify(value), FAST);

const NEWLINE = 10;

/** Two lines of JSON, the warnings and the rest, so that finding mentions need not parse a label's other three quarters. */
export function compressText(text: LabelText): Promise<Buffer> {
  const line = (warnings: boolean) =>
    JSON.stringify(
      Object.fromEntries(Object.entries(text).filter(([field]) => isWarningField(field) === warnings)),
    );
  return promisify(brotliCompress)(`${line(true)}\n${line(false)}`, FAST);
}

export async function expandText(body: Buffer, part: 'warnings' | 'all'): Promise<LabelText> {
  const bytes = await promisify(brotliDecompress)(body, WHOLE);
  const end = part === 'all' ? -1 : bytes.indexOf(NEWLINE);
  const lines = bytes.toString('utf8', 0, end < 0 ? bytes.length : end).split('\n');
  return Object.assign({}, ...lines.map((line) => JSON.parse(line)));
}

export const expandNow = <Value>(body: Buffer): Value => JSON.parse(brotliDecompressSync(body).toString());

export function* inBatches<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
