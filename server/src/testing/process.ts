import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { packageRoot } from '../package-info';
import { Client } from './client';
import { TEST_SETTINGS } from './server';

const COMMAND = [process.execPath, join(packageRoot, 'dist/medication-question.js')];

/** Starts the built command for the current test. `wrapper` is a program that runs it. */
export function startCommand(args: string[], settings: object, wrapper: string[] = []) {
  const [program, ...rest] = [...wrapper, ...COMMAND, ...args];
  const child = spawn(program!, rest, { env: { PATH: process.env.PATH, ...TEST_SETTINGS, ...settings } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  onTestFinished(async () => void (await stop('SIGKILL')));

  const printed = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const look = () => void (pattern.test(output) && resolve(pattern.exec(output)!));
      child.stdout.on('data', look);
      look();
      void exited.then(() => reject(new Error(`It ended after printing: ${output}`)));
    });
  return { output: () => output, printed, exited, stop };
}

export async function runCommand(args: string[], settings: object) {
  const { exited, output } = startCommand(args, settings);
  return { code: await exited, output: output() };
}

export async function startServerProcess(settings: object, wrapper?: string[]) {
  const command = startCommand(['serve'], settings, wrapper);
  const url = (await command.printed(/ready at (\S+)\n/))[1]!;
  return { ...command, url, anonymous: new Client(url) };
}
