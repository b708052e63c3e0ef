/**
 * What the entry point hands in: `serverUrl`, `googleSignIn`, `pushService`, and everything in
 * device/nativeServices.js. Read a member when it is needed, not when a module loads.
 */
export const services = {};

export function provideServices(providedServices) {
  Object.assign(services, providedServices);
}
