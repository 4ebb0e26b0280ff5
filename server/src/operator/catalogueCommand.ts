import {Command} from 'commander';

export function createCatalogueCommand(): Command {
  return new Command('catalogue');
}
