import {createServices, startServices} from '@/services/createServices';

import {type FakeDevice, createFakeDevice} from './fakes/createFakeDevice';

/** Runs the services without React. To restart them, call `stop` and pass the same `device` again. */
export function startTestServices(device: FakeDevice = createFakeDevice()) {
  const services = createServices(device);
  return {...services, device, stop: startServices(services)};
}
