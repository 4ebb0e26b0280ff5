import type {ServiceDependencies} from '../ServiceDependencies';

export function createReportServices(_dependencies: ServiceDependencies) {
  return {start: () => () => {}};
}
