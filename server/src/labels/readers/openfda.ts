import { JSONParser } from '@streamparser/json';

/** The longest real label is a few MB. Far past that, the file is not what it seems, and memory must not follow it. */
export const MAX_RECORD_BYTES = 32 * 2 ** 20;

/** The entries of an openFDA download's `results`, a few at a time. */
export async function* readOpenFda(chunks: AsyncIterable<Buffer>): AsyncGenerator<unknown[]> {
  const parser = new JSONParser({ paths: ['$.results.*'], keepStack: false, stringBufferSize: 65_536 });
  let records: unknown[] = [];
  let bytesSinceRecord = 0;
  parser.onValue = ({ value }) => records.push(value);
  for await (const chunk of chunks) {
    parser.write(chunk);
    bytesSinceRecord = records.length > 0 ? 0 : bytesSinceRecord + chunk.length;
    if (bytesSinceRecord > MAX_RECORD_BYTES) throw new Error('one record is larger than any label');
    if (records.length > 0) yield records;
    records = [];
  }
  if (!parser.isEnded) throw new Error('it ends too early');
}
