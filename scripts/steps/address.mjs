import { createInterface } from 'node:readline';
import { say } from './run.mjs';

/** Resolves to the address that a starting server prints. Its other lines are passed on. */
export const addressOf = (server) =>
  new Promise((resolve, reject) =>
    createInterface(server.stdout)
      .on('line', (line) => {
        const ready = /ready at (\S+)/.exec(line);
        if (ready) resolve(ready[1]);
        else say(line);
      })
      .on('close', () => reject(new Error('The server did not start.'))),
  );
