import { relative } from 'node:path';
import { root } from './steps/run.mjs';

// npm runs this for `npm pack` and for an install from a git URL, which need the build, and after every install in
// this folder, which does not.
const { npm_command: command, npm_config_local_prefix: project = root } = process.env;
if (command === 'pack' || command === 'publish' || relative(project, root) !== '')
  await import('./build.mjs');
