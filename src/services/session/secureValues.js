/** JSON values in the phone's secure storage. */
import { services } from '../providedServices';

export async function readSecureValue(key) {
  return JSON.parse(await services.secureStorage.getItemAsync(key));
}

export function writeSecureValue(key, value) {
  return services.secureStorage.setItemAsync(key, JSON.stringify(value));
}

export function deleteSecureValue(key) {
  return services.secureStorage.deleteItemAsync(key);
}
