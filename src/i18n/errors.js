import { i18n } from './index';

/** Returns what to tell the user about `error`, from its `reason` and `details`. */
export function getErrorMessage(error) {
  return i18n.t([`refusals.${error.reason}`, 'refusals.server_error'], { replace: error.details });
}
