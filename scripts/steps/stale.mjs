import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { inRoot } from './run.mjs';

const NOT_SOURCE = /^(\..*|node_modules|dist|testing|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

export const filesUnder = (path, skipped = NOT_SOURCE) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !skipped.test(name))
        .sort()
        .flatMap((name) => filesUnder(join(path, name), skipped))
    : [path];

/** By content, since a checkout changes every file's time. */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(inRoot(input))))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `make` unless `output` was made from the inputs as they are now. */
export async function whenStale({ name, inputs, output }, make) {
  const stamp = inRoot('node_modules/.cache/medication-question', name);
  const current = fingerprint(['package-lock.json', 'scripts/steps', ...inputs]);
  if (existsSync(inRoot(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}
