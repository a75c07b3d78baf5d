import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => join(root, ...parts);

/** Progress goes to stderr, which leaves stdout to the command itself (`npm pack --json`, say). */
export const say = (text) => console.error(text);

export function fail(message) {
  say(`\n${message}`);
  process.exit(1);
}

/** Runs Node with these arguments, and resolves to its exit code. */
export async function node(args, { cwd = root, env = {}, stdio = 'inherit', onError } = {}) {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio });
  child.stderr?.on('data', onError);
  const passOn = (signal) => child.kill(signal);
  process.on('SIGTERM', passOn).on('SIGINT', passOn);
  const [code] = await once(child, 'close');
  process.off('SIGTERM', passOn).off('SIGINT', passOn);
  return code ?? 1;
}

/** The npm that started this script, by its path, which needs no shell on Windows. */
export const npm = (args, options) =>
  node([process.env.npm_execpath ?? fail('Run this through npm, as in `npm start`.'), ...args], options);

/** The script behind a package's command, as seen from a workspace. */
export function commandOf(name, workspace = '.') {
  const require = createRequire(inRoot(workspace, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  return join(dirname(manifest), typeof bin === 'string' ? bin : bin[name]);
}

/** Keeps Expo's tools from calling out. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
