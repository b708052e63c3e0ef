const { dark } = require('./src/constants/colors');

/** Each token is a CSS variable that ThemeProvider sets: `bg-card`, `border-accentText`. */
const colors = Object.fromEntries(Object.keys(dark).map((name) => [name, `var(--${name})`]));

module.exports = {
  content: { relative: true, files: ['./app/**/*.js', './src/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' } },
};
