import type {ServiceDependencies} from '../ServiceDependencies';

export function createLocationService(_dependencies: ServiceDependencies) {
  return {start: () => () => {}};
}
