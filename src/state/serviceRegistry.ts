import type { Services } from '../services/services';

let registeredServices: Services | undefined;

/** Stores the services that the entry point handed to `App`. */
export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices was called before registerServices');
  return registeredServices;
}
