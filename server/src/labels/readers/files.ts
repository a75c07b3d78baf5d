import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline as pipeAll } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGunzip, createInflateRaw, crc32 } from 'node:zlib';
import yauzl, { type Entry, type Options, type ZipFile, type ZipFileOptions } from 'yauzl';
import { readOpenFda } from './openfda';
import { readSpl } from './spl';

/** A document's records count only once `read` follows them; after `broken` they are to be forgotten. */
export type ReadEvent =
  | { type: 'records'; records: unknown[] }
  | { type: 'read' }
  | { type: 'other' }
  | { type: 'broken'; name: string; reason: string };

type OnBytes = (count: number) => void;

const CHUNK_BYTES = 2 ** 20;
const MAX_ZIP_DEPTH = 4;
const MAX_ZIP_IN_MEMORY = 16 * 2 ** 20;
const MAX_INNER_ZIP = 8 * 2 ** 30;
const LAZY = { lazyEntries: true, autoClose: false };

/** Names that start with a dot are a file system's own, such as the "._" copies that macOS puts into a zip. */
export const isLabelFileName = (name: string): boolean =>
  /\.((json|xml)(\.gz)?|zip)$/i.test(name) && !basename(name).startsWith('.');

const isZip = (name: string) => /\.zip$/i.test(name);

const brokenBy = (name: string, error: unknown): ReadEvent => ({
  type: 'broken',
  name,
  reason: (error instanceof Error ? error.message : String(error)).slice(0, 200),
});

async function* counted(chunks: AsyncIterable<Buffer>, onBytes: OnBytes) {
  for await (const chunk of chunks) {
    onBytes(chunk.length);
    yield chunk;
  }
}

async function* readDocument(name: string, bytes: AsyncIterable<Buffer>): AsyncGenerator<ReadEvent> {
  // An error on either side destroys both streams and is thrown where the result is read.
  const unzipped = () => pipeline(bytes, createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
  const chunks = /\.gz$/i.test(name) ? unzipped() : bytes;
  let isLabel = false;
  if (/\.xml(\.gz)?$/i.test(name)) {
    const record = await readSpl(chunks);
    isLabel = record !== undefined;
    if (record) yield { type: 'records', records: [record] };
  } else {
    for await (const records of readOpenFda(chunks)) {
      isLabel = true;
      yield { type: 'records', records };
    }
  }
  yield { type: isLabel ? 'read' : 'other' };
}

function nextEntry(zip: ZipFile): Promise<Entry | undefined> {
  return new Promise<Entry | undefined>((resolve, reject) => {
    zip.once('entry', resolve).once('end', resolve).once('error', reject).readEntry();
  }).finally(() => ['entry', 'end', 'error'].forEach((event) => zip.removeAllListeners(event)));
}

/** yauzl's own inflating goes 16 KB at a time, which is several times slower on a large download. */
async function openEntry(zip: ZipFile, entry: Entry): Promise<Readable> {
  const open = promisify<Entry, ZipFileOptions, Readable>(zip.openReadStream.bind(zip));
  const decompress = entry.isCompressed() ? false : null;
  const stored = await open(entry, { decompress, decrypt: null, start: null, end: null });
  const chunkSize = Math.min(CHUNK_BYTES, entry.uncompressedSize + 1024);
  return entry.isCompressed() ? pipeline(stored, createInflateRaw({ chunkSize }), () => {}) : stored;
}

/** yauzl leaves checksums to its caller, and a flipped bit could be a digit of a dose. */
async function* entryBytes(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  let checksum = 0;
  let size = 0;
  for await (const chunk of await openEntry(zip, entry)) {
    if ((size += chunk.length) > entry.uncompressedSize) throw new Error('it is larger than it says');
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('its checksum is wrong');
}

/** A zip is read from its end, so one inside another is first copied out: to memory if small, else to disk. */
async function* readInnerZip(name: string, bytes: AsyncIterable<Buffer>, size: number, depth: number) {
  if (depth > MAX_ZIP_DEPTH || size > MAX_INNER_ZIP)
    throw new Error('it is too large, or inside too many zips');
  if (size <= MAX_ZIP_IN_MEMORY) return yield* readZip(name, await buffer(bytes), depth);
  const folder = await mkdtemp(join(tmpdir(), 'medq-labels-'));
  try {
    await pipeAll(bytes, createWriteStream(join(folder, 'inner.zip')));
    yield* readZip(name, join(folder, 'inner.zip'), depth);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function* readZip(
  name: string,
  source: string | Buffer,
  depth: number,
  onBytes?: OnBytes,
): AsyncGenerator<ReadEvent> {
  const zip = await (typeof source === 'string'
    ? promisify<string, Options, ZipFile>(yauzl.open)(source, LAZY)
    : promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer)(source, LAZY));
  try {
    for (let entry = await nextEntry(zip); entry; entry = await nextEntry(zip)) {
      const { fileName, compressedSize, uncompressedSize } = entry;
      if (!isLabelFileName(fileName)) continue;
      const inner = `${name}/${fileName}`;
      const bytes = counted(entryBytes(zip, entry), (count) =>
        onBytes?.((count * compressedSize) / uncompressedSize),
      );
      try {
        yield* isZip(fileName)
          ? readInnerZip(inner, bytes, uncompressedSize, depth + 1)
          : readDocument(inner, bytes);
      } catch (error) {
        yield brokenBy(inner, error);
      }
    }
  } finally {
    zip.close();
  }
}

/** Streams every label in one file. What cannot be read is reported, never thrown. */
export async function* readLabelFile(path: string, onBytes: OnBytes = () => {}): AsyncGenerator<ReadEvent> {
  try {
    if (isZip(path)) yield* readZip(path, path, 1, onBytes);
    else yield* readDocument(path, counted(createReadStream(path, { highWaterMark: CHUNK_BYTES }), onBytes));
  } catch (error) {
    yield brokenBy(path, error);
  }
}
