import {Command} from 'commander';

export function createImportCommand(): Command {
  return new Command('import');
}
