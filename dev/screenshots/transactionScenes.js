/** The scenes of a client who has transactions in several states. */
const { callApi, createFundedSession, sendJson } = require('../../e2e/support/app');
const { STAND_IN_URL } = require('../../e2e/support/stack');
const { press, scrollToEnd } = require('./actions');

async function createClientWithTransactions() {
  const session = await createFundedSession();
  const { items } = await callApi(session, 'GET', '/accounts');
  const postTransaction = (body) =>
    callApi(session, 'POST', '/transactions', { accountId: items[0].id, ...body });

  async function createCardDeposit(amount, ...statuses) {
    const { id } = await postTransaction({ kind: 'deposit', method: 'card', amount });
    for (const status of statuses) {
      const url = `${STAND_IN_URL}/payments/dev/payments/${id}`;
      await sendJson(url, { method: 'PATCH', body: { status } });
    }
    return id;
  }

  const bankAccount = { iban: 'DE89370400440532013000' };
  const withdrawal = await postTransaction({ kind: 'withdrawal', amount: '40.00', bankAccount });
  await createCardDeposit('1000.00', 'paid');
  const ids = {
    withdrawal: withdrawal.id,
    chargedBack: await createCardDeposit('500.00', 'paid', 'charged_back'),
    late: await createCardDeposit('80.00', 'declined', 'paid'),
    unpaid: await createCardDeposit('250.00'),
  };
  return { session, ids };
}

const TRANSACTION_GROUP = {
  name: 'transactions',
  createUser: createClientWithTransactions,
  scenes: {
    history: ['/funds', scrollToEnd],
    'charged-back': ['/transaction/:chargedBack'],
    late: ['/transaction/:late'],
    held: ['/transaction/:withdrawal'],
    unpaid: ['/transaction/:unpaid'],
    cancel: [null, press('funds.cancel.deposit')],
  },
};

module.exports = { TRANSACTION_GROUP };
