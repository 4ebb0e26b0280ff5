import type {ServiceDependencies} from '../ServiceDependencies';

export function createSearchServices(_dependencies: ServiceDependencies) {
  return {start: () => () => {}};
}
