import {Command} from 'commander';

import {OperatorError} from '../OperatorError';
import {replaceCatalogue} from '../catalogue/catalogueRepository';
import {checkCatalogue} from '../catalogue/check/checkCatalogue';
import {formatCheckTable} from '../catalogue/check/formatCheckTable';
import {readMunicipalityPoint} from '../catalogue/check/readMunicipalityPoint';
import {discoverEntries} from '../catalogue/discoverEntries';
import {readCatalogueFile} from '../catalogue/readCatalogueFile';
import {runWithMigratedDatabase} from './runWithDatabase';

async function runDiscover(url: string): Promise<void> {
  const {entries, skippedLayers} = await discoverEntries(url);
  for (const [cause, layerNames] of skippedLayers) {
    console.error(`Skipped ${layerNames.join(', ')}.\n${cause}.`);
  }
  if (entries.length === 0) {
    throw new OperatorError('The service has no layer that the app can show.');
  }
  console.log(JSON.stringify(entries, null, 2));
}

async function runCheckCommand(filePath: string): Promise<void> {
  const entries = await readCatalogueFile(filePath);
  const municipalityPoint = process.env.DATABASE_URL
    ? await runWithMigratedDatabase(readMunicipalityPoint)
    : undefined;
  const rows = await checkCatalogue(entries, municipalityPoint);
  const failedIds = new Set(
    rows.filter(row => row.status === 'failed').map(row => row.entryId),
  );

  console.log(formatCheckTable(rows));
  console.log(
    `\nEntries passed: ${entries.length - failedIds.size} of ${entries.length}.`,
  );
  if (failedIds.size > 0) {
    console.log(`Failed: ${[...failedIds].join(', ')}.`);
    process.exitCode = 1;
  }
}

async function runPublish(filePath: string): Promise<void> {
  const entries = await readCatalogueFile(filePath);
  await runWithMigratedDatabase(database =>
    replaceCatalogue(database, entries),
  );
  console.log(`Entries published: ${entries.length}.`);
}

export function createCatalogueCommand(): Command {
  const command = new Command('catalogue').description(
    'prepare and publish the WMS layer catalogue',
  );
  command
    .command('discover')
    .description("print a catalogue entry for each of a service's layers")
    .argument('<url>', 'URL of the WMS service')
    .action(runDiscover);
  command
    .command('check')
    .description('test each entry against its live service')
    .argument('<file>', 'JSON array of entries')
    .action(runCheckCommand);
  command
    .command('publish')
    .description('replace the catalogue that the app shows')
    .argument('<file>', 'JSON array of entries')
    .action(runPublish);
  return command;
}
