import { pathToFileURL } from 'node:url';
import { buildPack, buildServer, buildWeb, SERVER_BUNDLE } from './steps/build.mjs';
import { install } from './steps/install.mjs';
import { inRoot } from './steps/run.mjs';

const servesWebApp = ['serve', 'demo'].includes(process.argv[2]) && !process.argv.includes('--help');

await install();
await buildPack();
await buildServer();
if (servesWebApp && !process.env.WEB_DIR) await buildWeb();

// In this process, with these arguments, so that signals reach the server itself. For the same reason package.json
// starts it with `exec`, since Debian's sh passes no signal on. Windows has no `exec` and runs what follows `||`.
await import(pathToFileURL(inRoot(SERVER_BUNDLE)).href);
