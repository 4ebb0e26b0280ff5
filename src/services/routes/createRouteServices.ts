import type {ServiceDependencies} from '../ServiceDependencies';

export function createRouteServices(
  _dependencies: ServiceDependencies & {location: unknown},
) {
  return {start: () => () => {}};
}
