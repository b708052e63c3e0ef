/** Formats a login in groups of four digits: `5104 2287`. */
export function formatLogin(login) {
  return login.replace(/(\d{4})(?=\d)/g, '$1 ');
}

export function describeAccount({ platform, login }) {
  return login ? `${platform} · ${formatLogin(login)}` : platform;
}

export function isFundable({ type, status }) {
  return type === 'live' && status === 'active';
}

/** Converts the API's `{ minimum, maximum }` to the rules of parseNumber. */
export function createMoneyRules({ minimum, maximum }) {
  return { min: minimum, max: maximum ?? '999999999999', maxDecimals: 2 };
}

/** Returns what the balance requires before `account` can close, or null if nothing. */
export function getBalanceState({ type, status, balance, closingWithdrawalId }, withdrawalLimits) {
  if (type !== 'live' || status !== 'active') return null;
  if (closingWithdrawalId) return 'closing';
  if (Number(balance) === 0) return null;
  if (Number(balance) < 0) return 'negative';
  return Number(balance) < Number(withdrawalLimits?.minimum) ? 'remainder' : 'withdrawable';
}
