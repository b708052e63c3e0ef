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

/** A bridge of contract 1.0 reports no equity. */
export function getEquity({ equity, balance }) {
  return equity ?? balance;
}

/** Returns the active accounts: the selected one, then those with positions, then live ones. */
export function rankActiveAccounts(accounts, selectedId) {
  const compareBy = (predicate, a, b) => predicate(b) - predicate(a);
  return accounts
    .filter(({ status }) => status === 'active')
    .sort(
      (a, b) =>
        compareBy(({ id }) => id === selectedId, a, b) ||
        compareBy(({ positionCount }) => positionCount > 0, a, b) ||
        compareBy(isFundable, a, b),
    );
}
