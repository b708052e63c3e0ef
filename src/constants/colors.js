/** The only file that defines colours. Tailwind, Paper, the navigator and the chart read it. */
const shared = {
  accent: '#d4af37',
  onAccent: '#0b0b0b',
  white: '#ffffff',
  black: '#000000',
  gold: '#d4af37',
  silver: '#c4c9d1',
  platinum: '#9fb6c3',
  palladium: '#b5a79a',
};

const dark = {
  ...shared,
  background: '#0b0e11',
  card: '#181a20',
  inset: '#1e2329',
  insetBorder: '#1e2329',
  border: '#2b3139',
  neutralContainer: '#23282f',
  text: '#f3f7ff',
  textSecondary: '#929caa',
  accentText: '#d4af37',
  accentContainer: '#3a2f12',
  positive: '#12cf7a',
  positiveContainer: '#10302a',
  negative: '#f6606a',
  negativeContainer: '#35202a',
  seriesBlue: '#5aa9ff',
  seriesPurple: '#c58af9',
  seriesOrange: '#ff9f43',
};

const light = {
  ...shared,
  background: '#f7f5ee',
  card: '#ffffff',
  inset: '#ffffff',
  insetBorder: '#e0dccd',
  border: '#e0dccd',
  neutralContainer: '#edeeec',
  text: '#0b0b0b',
  textSecondary: '#5f665e',
  accentText: '#7d6208',
  accentContainer: '#f5ecc9',
  positive: '#08744a',
  positiveContainer: '#deede5',
  negative: '#c22836',
  negativeContainer: '#fae6e6',
  seriesBlue: '#1560bd',
  seriesPurple: '#7b3fc4',
  seriesOrange: '#a34e00',
};

module.exports = { dark, light };
