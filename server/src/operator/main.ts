import {Command} from 'commander';

import {exitWithError} from '../OperatorError';
import {createCatalogueCommand} from './catalogueCommand';
import {createImportCommand} from './importCommand';
import {createMigrateCommand} from './migrateCommand';
import {createReportsCommand} from './reportsCommand';

new Command('operator')
  .description(
    "Publishes the municipality's data and reads residents' reports. Needs DATABASE_URL.",
  )
  .addCommand(createMigrateCommand())
  .addCommand(createImportCommand())
  .addCommand(createCatalogueCommand())
  .addCommand(createReportsCommand())
  .parseAsync()
  .catch(exitWithError);
