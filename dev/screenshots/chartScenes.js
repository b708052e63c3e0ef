const { press } = require('./actions');
const { createFundedClient } = require('./fixtures');

const close = press('common.close');
const setStyle = (style) => [press('chart.styleTitle'), press(`chart.styles.${style}`, 'radio')];
const draw = (kind) => [press('drawings.title'), press(`drawings.kinds.${kind}`)];
const toggle = (key) => press(key, 'switch');
const toggleNamed = (name) => (page) => page.getByRole('switch', { name }).click();

const CHART_GROUP = {
  name: 'chart',
  createUser: createFundedClient,
  scenes: {
    candlesticks: ['/chart/EURUSD'],
    panel: [null, press('chart.panel.title')],
    alert: [null, close, press('chart.alert')],
    fibonacci: [null, close, ...draw('fibonacci')],
    ruler: [null, press('common.delete'), ...draw('ruler')],
    drawings: [null, press('drawings.title')],
    style: [null, close, press('common.delete'), press('common.done'), press('chart.styleTitle')],
    line: [null, toggle('chart.askLine'), close, ...setStyle('line')],
    indicators: [null, ...setStyle('bar'), press('indicators.title')],
    bars: [
      null,
      toggle('indicators.kinds.bollinger'),
      toggle('indicators.kinds.pivots'),
      toggleNamed('MACD'),
      close,
    ],
    'full-screen': ['/chart/EURUSD', press('chart.fullScreen')],
  },
};

module.exports = { CHART_GROUP };
