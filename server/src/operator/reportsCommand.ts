import {Command} from 'commander';

export function createReportsCommand(): Command {
  return new Command('reports');
}
