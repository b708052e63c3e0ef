import palettes from '../../../src/constants/colors';

const SURFACES = ['background', 'card', 'inset'];
const TEXT_TOKENS = ['text', 'textSecondary', 'accentText', 'positive', 'negative'];
const PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['accentText', 'accentContainer'],
  ['positive', 'positiveContainer'],
  ['negative', 'negativeContainer'],
  ['textSecondary', 'neutralContainer'],
  ['onAccent', 'accent'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.keys(palettes))('all text in the %s theme has a contrast of 4.5', (scheme) => {
  const failingPairs = PAIRS.filter(
    (pair) => getContrast(pair.map((token) => palettes[scheme][token])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
