import { Command } from 'commander';
import { readConfig } from '../config';
import { backUp, restore } from '../db/backup';
import { configOfExistingDatabase } from './existing';

export const backupCommand = new Command('backup')
  .description('Copy the database to one file; the server may go on running')
  .argument('<file>', 'where to write the backup')
  .action(async (file: string) => {
    await backUp(configOfExistingDatabase(), file);
    console.log(`Backed up to ${file}. It holds health records: keep it private.`);
  });

export const restoreCommand = new Command('restore')
  .description('Fill an empty database, SQLite or PostgreSQL, from a backup of either')
  .argument('<file>', 'a file written by backup')
  .action(async (file: string) => {
    await restore(readConfig(), file);
    console.log(`Restored from ${file}.`);
  });
