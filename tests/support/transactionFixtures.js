export const TRANSACTION = {
  id: 't1',
  kind: 'deposit',
  method: 'card',
  displayStatus: 'unpaid',
  stage: 'awaiting_payment',
  account: { platform: 'MT5', login: '51042287' },
  amount: '60.00',
  requestedAmount: '60.00',
  currency: 'USD',
  createdAt: '2027-01-08T13:00:00Z',
  payouts: [],
  history: [],
};
