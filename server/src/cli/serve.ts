import { Command } from 'commander';
import { readConfig, type Config } from '../config';
import { startServer, type RunningServer } from '../server';
import { warmUp } from '../warm-up';
import { stopOnSignal } from './shutdown';

const SETTINGS = `
Settings (environment variables):
  PORT, HOST             where to listen (4000, 127.0.0.1)
  DATA_DIR               folder of the SQLite database (.data)
  DATABASE_URL           use this PostgreSQL instead
  LABELS_DIR             import the label files under this folder at start
  ADMIN_EMAIL, ADMIN_PASSWORD
                         become the admin's sign-in while the server has no admin
  RATE_LIMIT_PER_MINUTE  per client (1200); 0 turns every rate limit and quota off
  TRUST_PROXY            addresses or ranges of the proxies in front, with commas
  CORS_ORIGINS           other origins whose pages may call the API, with commas
  WEB_DIR                folder of the web app (the packaged one)
  LOG_LEVEL              silent, error, warn, info or debug (info)`;

export async function listen(config: Config): Promise<RunningServer> {
  try {
    const server = await startServer(config);
    warmUp(server.context.labels.knowledge(), new Date());
    return server;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.PORT} is in use. Stop what is using it, or set PORT to another.`);
  }
}

export const serveCommand = new Command('serve')
  .description('Serve the API, the WebSocket and the web app on one port')
  .addHelpText('after', SETTINGS)
  .action(async () => {
    const server = await listen(readConfig());
    stopOnSignal(server.close);
    console.log(`Medication Question is ready at ${server.url}`);
  });
