/**
 * What `npm run screenshots` captures. A group shares one user and one page load.
 *
 * A scene is `name: [path, ...actions]`; `:article` in a path is that key of the user's `ids`.
 * A null path continues from the previous scene. `network` is a key of NETWORK_STATES in page.js.
 */
const { ACCOUNT_SCENE_GROUPS } = require('./accountScenes');
const { fill, press, pressNamed, scrollToEnd } = require('./actions');
const { ALERT_GROUP } = require('./alertScenes');
const { CHART_GROUP } = require('./chartScenes');
const {
  createFundedClient,
  createGuest,
  createGuestBeforeRelease,
  createNewClient,
} = require('./fixtures');
const { MARKET_SCENE_GROUPS } = require('./marketScenes');
const { createClientWithPositions } = require('./positionScenes');
const { TRANSACTION_GROUP } = require('./transactionScenes');

const NO_MATCH = 'qqqq';

const ONBOARDING_SCENES = {
  language: ['/'],
  offer: [null, press('onboarding.continue')],
  'tutorial-dashboard': [null, press('onboarding.start')],
  'tutorial-markets': [null, press('tutorial.next')],
  'tutorial-chart': [null, press('tutorial.next')],
  'tutorial-calendar': [null, press('tutorial.next')],
  'tutorial-account': [null, press('tutorial.next')],
};

const GUEST_SCENES = {
  dashboard: ['/'],
  markets: ['/markets'],
  'markets-metals': [null, press('markets.groups.metal', 'tab')],
  'markets-no-match': [null, fill('markets.search', NO_MATCH, 'searchbox')],
  'chart-unknown': ['/chart/ABCDEF'],
  calendar: ['/calendar', press('calendar.previousWeek')],
  'calendar-today': [null, press('calendar.today')],
  'calendar-currencies': [null, press('calendar.currency')],
  'calendar-filters': ['/calendar', press('calendar.filters')],
  'calendar-no-match': [
    '/calendar',
    press('calendar.search'),
    fill('calendar.search', NO_MATCH, 'searchbox'),
  ],
  'event-past': ['/event/:pastEvent'],
  'event-past-end': [null, scrollToEnd],
  'event-share': [null, press('news.article.share')],
  'event-next': ['/event/:nextEvent'],
  news: ['/news'],
  'news-no-match': [null, fill('news.search', NO_MATCH, 'searchbox')],
  stream: ['/stream'],
  article: ['/article/:article'],
  'article-share': [null, press('news.article.share')],
  'calculator-profit': ['/calculators'],
  'calculator-pip': [null, press('calculators.tabs.pip', 'tab')],
  'calculator-position': [null, press('calculators.tabs.position', 'tab')],
  'calculator-converter': [null, press('calculators.tabs.converter', 'tab')],
  'calculator-invalid': [null, fill('calculators.amount', '0')],
  account: ['/account'],
  alerts: ['/alerts'],
  portfolios: ['/portfolios'],
  funds: ['/funds'],
  platforms: ['/platforms'],
  'sign-in': ['/sign-in'],
  settings: ['/settings'],
  'settings-language': [null, press('settings.language')],
  'not-found': ['/unknown'],
};

const NEW_CLIENT_SCENES = {
  account: ['/account'],
  'open-demo': ['/open-account?type=demo'],
  'open-live-blocked': ['/open-account?type=live'],
  profile: ['/profile'],
  'profile-country': [null, press('profile.fields.country')],
  verification: ['/verification'],
  'verification-end': [null, scrollToEnd],
  funds: ['/funds'],
  platforms: ['/platforms'],
  portfolios: ['/portfolios'],
  'portfolio-name': [null, press('portfolios.new')],
  alerts: ['/alerts'],
  'alert-instrument': [null, press('alerts.newAlert')],
  'alert-price': [null, pressNamed('EUR/USD', 'radio')],
  reminder: ['/event/:nextEvent', press('alerts.remindMe')],
  'my-feed': ['/news', press('news.myFeed', 'switch')],
  'feed-settings': ['/feed-settings'],
  settings: ['/settings'],
  'sign-out': [null, press('settings.signOut')],
  'delete-account': ['/delete-account'],
};

const FUNDED_CLIENT_SCENES = {
  dashboard: ['/'],
  account: ['/account'],
  'open-live': ['/open-account?type=live'],
  profile: ['/profile'],
  'profile-correction': [
    null,
    press('profile.correct'),
    fill('profile.fields.lastName', 'Klient'),
    press('common.save'),
  ],
  'profile-corrected': [null, press('common.cancel'), fill('profile.fields.lastName', 'Client')],
  verification: ['/verification'],
  deposit: ['/funds', fill('funds.amount', '250')],
  'deposit-review': [null, press('funds.reviewDeposit')],
  'withdrawal-refused': ['/funds?kind=withdrawal', fill('funds.amount', '150')],
  'funds-history': [null, scrollToEnd],
  'bank-deposit': ['/transaction/:bankDeposit'],
  'card-deposit': ['/transaction/:cardDeposit'],
  checkout: ['/checkout/:cardDeposit'],
  platforms: ['/platforms'],
  portfolios: ['/portfolios'],
  portfolio: ['/portfolio/:portfolio'],
  'portfolio-chooser': ['/chart/USDJPY', press('portfolios.starredSymbol')],
  alerts: ['/alerts'],
  strategies: ['/strategies'],
  strategy: ['/strategy/:strategy'],
  follow: ['/strategy/:strategy/follow'],
  seminars: ['/seminars'],
  'seminar-filters': [null, press('calendar.filters')],
  seminar: ['/seminar/:seminar'],
  'seminar-registered': [null, press('seminars.register')],
  'delete-account-blocked': ['/delete-account'],
};

const RELEASE_SCENES = {
  countdown: ['/', (page) => page.getByRole('timer').first().waitFor()],
  reactions: ['/event/:payrolls'],
  about: [null, scrollToEnd],
  live: ['/event/:liveEvent'],
  pair: ['/event/:payrolls', (page) => page.getByTestId('pairRank').first().click()],
  chart: [null, (page) => page.getByTestId('reactionRow').first().click()],
  marker: [null, press('markers.label')],
};

/** Captured in each state of the network. */
const DATA_SCENES = {
  dashboard: ['/'],
  markets: ['/markets'],
  chart: ['/chart/EURUSD'],
  calendar: ['/calendar'],
  news: ['/news'],
  account: ['/account'],
  funds: ['/funds'],
  verification: ['/verification'],
  alerts: ['/alerts'],
  inbox: ['/inbox'],
  stream: ['/stream'],
  event: ['/event/:liveEvent'],
  calculators: ['/calculators'],
};

/** Screens whose sections load, and fail, independently. */
const SECTION_GROUP = {
  createUser: createClientWithPositions,
  settings: { marketsTab: 'overview' },
  scenes: {
    dashboard: ['/'],
    overview: ['/markets'],
    account: ['/account'],
    'event-before': ['/event/:payrolls'],
    'event-live': ['/event/:liveEvent'],
    'event-after': ['/event/:pastEvent'],
    pair: ['/event/pair?id=:payrolls&symbol=EUR%2FUSD'],
    'position-size': ['/calculators?stopPips=12'],
    chart: ['/chart/EURUSD'],
    'chart-panel': [null, press('chart.panel.title')],
  },
};

const SCENE_GROUPS = [
  {
    name: 'onboarding',
    createUser: createGuest,
    settings: { language: null, onboardingDone: false, tutorialDone: false },
    scenes: ONBOARDING_SCENES,
  },
  { name: 'guest', createUser: createGuest, scenes: GUEST_SCENES },
  ...MARKET_SCENE_GROUPS,
  { name: 'new', createUser: createNewClient, scenes: NEW_CLIENT_SCENES },
  { name: 'funded', createUser: createFundedClient, scenes: FUNDED_CLIENT_SCENES },
  CHART_GROUP,
  TRANSACTION_GROUP,
  ALERT_GROUP,
  ...ACCOUNT_SCENE_GROUPS,
  { name: 'release', createUser: createGuestBeforeRelease, scenes: RELEASE_SCENES },
  { name: 'loading', createUser: createNewClient, network: 'stalled', scenes: DATA_SCENES },
  { name: 'error', createUser: createNewClient, network: 'failing', scenes: DATA_SCENES },
  { name: 'offline', createUser: createFundedClient, network: 'offline', scenes: DATA_SCENES },
  { name: 'sections-loading', network: 'stalledSections', ...SECTION_GROUP },
  { name: 'sections-error', network: 'failingSections', ...SECTION_GROUP },
  { name: 'sections-offline', network: 'offline', ...SECTION_GROUP },
];

module.exports = { SCENE_GROUPS };
