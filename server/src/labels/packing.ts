import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, brotliDecompressSync, constants } from 'node:zlib';

// The fastest level that still shrinks a label to a third: compressing is much of an import's time.
const FAST = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: 2 ** 16 };
const WHOLE = { chunkSize: 2 ** 17 };

export const compress = (value: unknown): Promise<Buffer> =>
  promisify(brotliCompress)(JSON.stringify(value), FAST);

export const expand = async <Value>(body: Buffer): Promise<Value> =>
  JSON.parse((await promisify(brotliDecompress)(body, WHOLE)).toString());

export const expandNow = <Value>(body: Buffer): Value => JSON.parse(brotliDecompressSync(body).toString());

export function* inBatches<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
