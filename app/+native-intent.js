import { services } from '../src/services/providedServices';

/** Starts at the screen of the tapped notification, so that the Dashboard does not load first. */
export function redirectSystemPath({ path, initial }) {
  const link = initial ? services.pushService.getInitialNotification()?.link : undefined;
  return link?.startsWith('/') ? link : path;
}
