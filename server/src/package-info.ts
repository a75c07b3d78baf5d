import { createRequire } from 'node:module';
import { dirname } from 'node:path';

// The package names itself, which finds the same root from the sources and from the bundle.
const require = createRequire(import.meta.url);
const manifest = require.resolve('medication-question/package.json');

export const packageRoot = dirname(manifest);
export const packageVersion = (require(manifest) as { version: string }).version;
