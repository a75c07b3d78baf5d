import pack from '@medq/knowledge/pack';
import { Presets, SingleBar } from 'cli-progress';
import { Command } from 'commander';
import { readConfig } from '../config';
import { withDatabase } from '../db/open';
import { importLabels } from './import';
import { describeImport } from './report';

const STAGES = { reading: 'Reading files   ', indexing: 'Finding warnings' };

async function importWithProgress(path: string): Promise<void> {
  const bar = new SingleBar(
    { format: '{stage} {bar} {percentage}% | {duration_formatted}' },
    Presets.shades_classic,
  );
  const report = await withDatabase(readConfig(process.env), (db) => {
    bar.start(1, 0, { stage: STAGES.reading });
    return importLabels(db, pack, path, (stage, fraction) => bar.update(fraction, { stage: STAGES[stage] }));
  }).finally(() => bar.stop());
  console.log(describeImport(report).join('\n'));
  if (report.broken.length > 0) process.exitCode = 1;
}

export const labelsCommand = new Command('labels').description('Manage the official drug labels');

labelsCommand
  .command('import')
  .description('Import openFDA JSON (plain, .gz or .zip) and DailyMed SPL XML (plain or zipped)')
  .argument('<path>', 'a file, or a folder to search')
  .action(importWithProgress);
