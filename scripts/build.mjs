import { buildAll } from './steps/build.mjs';
import { install } from './steps/install.mjs';

await install();
await buildAll();
