import { execFileSync } from 'node:child_process';

export function chromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser || true'])
      .toString()
      .trim();
  if (!path) throw new Error('This needs Chromium. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}
