import {Command} from 'commander';

import {migrateDatabase} from '../database/migrate';
import {runWithDatabase} from './runWithDatabase';

export function createMigrateCommand(): Command {
  return new Command('migrate')
    .description('create or upgrade the database schema')
    .action(() =>
      runWithDatabase(async database => {
        const appliedNames = await migrateDatabase(database);
        console.log(
          appliedNames.length > 0
            ? `Applied ${appliedNames.join(', ')}.`
            : 'The schema is up to date.',
        );
      }),
    );
}
