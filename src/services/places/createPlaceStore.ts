import type {ServiceDependencies} from '../ServiceDependencies';

export function createPlaceStore(_dependencies: ServiceDependencies) {
  return {start: () => () => {}};
}
