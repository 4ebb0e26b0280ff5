import type {ServiceDependencies} from '../ServiceDependencies';

export function createLayerServices(_dependencies: ServiceDependencies) {
  return {start: () => () => {}};
}
