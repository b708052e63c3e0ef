import { formatAmount } from './numbers';
import { i18n } from './index';

const AMOUNT_DETAILS = ['available', 'minimum', 'maximum'];

/** Returns what to tell the user about `error`, from its `reason` and `details`. */
export function getErrorMessage({ reason, details = {} }) {
  const values = { ...details };
  for (const name of AMOUNT_DETAILS) {
    if (details.currency && details[name]) values[name] = formatAmount(details[name]);
  }
  return i18n.t([`refusals.${reason}`, 'refusals.server_error'], { replace: values });
}
