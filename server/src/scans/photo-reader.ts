import type { RecognisedText, ScanType } from '@medq/core';
import english from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { readingOf, recognisedTextOf, type PageReading } from './page-text';
import { ApiError } from '../http/errors';
import { preparePhoto } from './prepare-photo';

const MAX_WAITING = 8;
const TURNS = [0, 90, 270, 180];
/** A reading this good is the right way up. */
const UPRIGHT = { sureShare: 0.7, sureCharacters: 20 };

/** A label's columns are separate texts. A discharge paper's are tables, whose rows must stay together. */
const LAYOUTS: Record<ScanType, PSM> = { label: PSM.AUTO, discharge: PSM.SINGLE_BLOCK };

export interface PhotoReader {
  read(file: Buffer, type: ScanType): Promise<RecognisedText>;
  close(): Promise<void>;
}

async function bestReading(
  worker: Worker,
  turned: (degrees: number) => Promise<Buffer>,
): Promise<PageReading> {
  let best: PageReading | undefined;
  for (const degrees of TURNS) {
    const { data } = await worker.recognize(
      await turned(degrees),
      { rotateAuto: true },
      { blocks: true, text: false },
    );
    const reading = readingOf(data);
    if (!best || reading.sureCharacters > best.sureCharacters) best = reading;
    if (best.sureShare >= UPRIGHT.sureShare && best.sureCharacters >= UPRIGHT.sureCharacters) break;
  }
  return best!;
}

/** Reads photos one at a time on a worker thread, which starts with the first. Nothing is written to disk. */
export function createPhotoReader(maxWaiting = MAX_WAITING): PhotoReader {
  let started: Promise<Worker> | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  async function stopWorker() {
    const stopping = started;
    started = undefined;
    await stopping?.then((worker) => worker.terminate());
  }

  async function recognise(file: Buffer, type: ScanType) {
    const turned = await preparePhoto(file);
    // Without an error handler tesseract.js throws where no caller can catch it. The job is rejected as well.
    started ??= createWorker('eng', OEM.LSTM_ONLY, {
      langPath: english.langPath,
      cacheMethod: 'none',
      errorHandler() {},
    });
    try {
      const worker = await started;
      await worker.setParameters({
        tessedit_pageseg_mode: LAYOUTS[type],
        user_defined_dpi: '300',
        debug_file: '/dev/null',
      });
      return recognisedTextOf(await bestReading(worker, turned), type);
    } catch (error) {
      await stopWorker();
      throw error;
    }
  }

  return {
    async read(file, type) {
      if (waiting >= maxWaiting)
        throw new ApiError(429, 'busy', 'Many photos are being read. Try again in a minute.');
      waiting += 1;
      const job = queue.then(() => recognise(file, type)).finally(() => (waiting -= 1));
      queue = job.catch(() => undefined);
      return job;
    },
    close: () => queue.then(stopWorker),
  };
}
