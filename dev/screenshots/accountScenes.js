/** The scenes of closing an account, of Help and of a follow that is stopping. */
const { callApi, createEmail, createSession, sendJson } = require('../../e2e/support/app');
const { STAND_IN_URL } = require('../../e2e/support/stack');
const { fill, press, scrollToEnd } = require('./actions');
const { POSITION_SCENE_GROUPS } = require('./positionScenes');

const PLATFORM_CONTROLS_URL = `${STAND_IN_URL}/trading-platform/dev`;

async function createClientWithBalance(balance) {
  const body = { email: createEmail(), balance };
  const { accountId } = await sendJson(`${PLATFORM_CONTROLS_URL}/funded-clients`, { body });
  return { session: await createSession(body.email), ids: { account: accountId } };
}

/** The platform fails every attempt to stop the copy, so the follow stays `stopping`. */
async function createClientWithStoppingFollow() {
  const { session, ids } = await createClientWithBalance('2000.00');
  const [strategy] = (await callApi(session, 'GET', '/strategies')).items;
  const request = { strategyId: strategy.id, accountId: ids.account, amount: '1000.00' };
  const follow = await callApi(session, 'POST', '/follows', request);
  const body = { count: 100, path: follow.id };
  await sendJson(`${PLATFORM_CONTROLS_URL}/fault`, { method: 'PUT', body });
  await callApi(session, 'DELETE', `/follows/${follow.id}`);
  return { session, ids };
}

const REMAINDER_SCENES = {
  account: ['/account'],
  help: [null, press('help.title')],
  withdrawal: ['/funds?kind=withdrawal'],
  settings: ['/settings', scrollToEnd],
  password: ['/platforms', press('platforms.newPassword'), press('platforms.createPassword')],
  deletion: ['/delete-account'],
  form: [null, press('deletion.balanceSteps.remainder')],
  requested: [
    null,
    fill('funds.bankFields.iban', 'DE89370400440532013000'),
    press('accounts.payOutAndClose'),
  ],
  closing: ['/account'],
};

const NEGATIVE_SCENES = {
  account: ['/account'],
  closure: ['/platforms', press('platforms.closeAccount')],
};

const ACCOUNT_SCENE_GROUPS = [
  ...POSITION_SCENE_GROUPS,
  {
    name: 'remainder',
    createUser: () => createClientWithBalance('4.20'),
    scenes: REMAINDER_SCENES,
  },
  {
    name: 'negative',
    createUser: () => createClientWithBalance('-12.50'),
    scenes: NEGATIVE_SCENES,
  },
  {
    name: 'stopping',
    createUser: createClientWithStoppingFollow,
    scenes: { strategies: ['/strategies'] },
  },
];

module.exports = { ACCOUNT_SCENE_GROUPS };
