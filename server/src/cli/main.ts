import { Command } from 'commander';
import { labelsCommand } from '../labels/command';
import { packageVersion } from '../package-info';
import { adminCommand } from './admin';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { serveCommand } from './serve';

const program = new Command('medication-question')
  .description('The Medication Question server. Settings come from the environment: see `serve --help`.')
  .version(packageVersion)
  .addCommand(serveCommand)
  .addCommand(labelsCommand)
  .addCommand(adminCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(demoCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
