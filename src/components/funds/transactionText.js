import { i18n } from '../../i18n';
import { formatAmount, isolateLeftToRight } from '../../i18n/numbers';

export const STATUS_TINTS = {
  unpaid: 'accent',
  in_review: 'accent',
  processing: 'accent',
  on_hold: 'accent',
  completed: 'positive',
  failed: 'negative',
  charged_back: 'negative',
  returned: 'neutral',
  expired: 'neutral',
  cancelled: 'neutral',
};

const SIGNED_STATUSES = ['in_review', 'processing', 'completed'];

export function getTransactionTitle({ kind, method }) {
  return i18n.t(`funds.titles.${kind}.${method}`);
}

/** Formats the amount, with a sign only if it changes or has changed the available balance. */
export function formatTransactionAmount({ kind, amount, displayStatus }) {
  if (!SIGNED_STATUSES.includes(displayStatus)) return formatAmount(amount);
  return formatAmount(kind === 'deposit' ? amount : `-${amount}`, { signed: true });
}

/** Names the card or the bank account of a payout or a deposit. */
export function describeMethod({ method, cardBrand, lastDigits }) {
  const name = cardBrand ?? i18n.t(`funds.destinations.${method}`);
  return lastDigits ? `${name} ${isolateLeftToRight(`···· ${lastDigits}`)}` : name;
}
