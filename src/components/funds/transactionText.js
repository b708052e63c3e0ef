import { i18n } from '../../i18n';
import { formatAmount, isolateLeftToRight } from '../../i18n/numbers';

export const STATUS_TINTS = {
  created: 'accent',
  processing: 'accent',
  completed: 'positive',
  failed: 'negative',
  cancelled: 'neutral',
};

export function getTransactionTitle({ kind, method }) {
  return i18n.t(`funds.titles.${kind}.${method}`);
}

/** An amount that did not move has no sign. */
export function formatTransactionAmount({ kind, amount, status }) {
  if (status === 'failed' || status === 'cancelled') return formatAmount(amount);
  return formatAmount(kind === 'deposit' ? amount : `-${amount}`, { signed: true });
}

/** Names the card or the bank account of a payout or a deposit. */
export function describeMethod({ method, cardBrand, lastDigits }) {
  const name = cardBrand ?? i18n.t(`funds.destinations.${method}`);
  return lastDigits ? `${name} ${isolateLeftToRight(`···· ${lastDigits}`)}` : name;
}
