/** Emulates the phone's text size: set `textScale` in localStorage, such as to 1.3, and reload. */
import {
  MAX_CONTROL_SCALE,
  MAX_FIGURE_SCALE,
  MAX_FONT_SCALE,
} from '../../src/constants/typography';

const PIXEL_SIZES = Array.from({ length: 64 }, (_, index) => index + 1);
const selectInside = (...testIds) => testIds.map((id) => `[data-testid='${id}'] *`);

/** The browser ignores maxFontSizeMultiplier, so selectors approximate it. A later limit wins. */
const SCALE_LIMITS = [
  [MAX_FONT_SCALE, '*'],
  [
    MAX_FIGURE_SCALE,
    '[style*="tabular-nums"]',
    ...selectInside('figureTable', 'figureHistory', 'releaseFigure'),
  ],
  // Tabs, pills, screen headers, dense buttons and tiles.
  [
    MAX_CONTROL_SCALE,
    "[role='tab'] *",
    ":not([role='radio'], [role='checkbox']) > .rounded-full > *",
    "[class*='min-h-[60px]'] *",
    "[role='button'][class*='px-2.5'] > *",
    "[class*='basis-2/5'] > *",
    ...selectInside('releaseStrip'),
  ],
  [1, ...selectInside('chart', 'releaseChart', 'bar')],
];

/** A phone scales only these two properties, which the app's Text sets inline. */
function buildScaleRules(selector, scale) {
  return ['font-size', 'line-height'].flatMap((property) =>
    PIXEL_SIZES.map(
      (size) =>
        `${selector}[style*="${property}: ${size}px"] { ${property}: ${size * scale}px !important; }`,
    ),
  );
}

export function buildTextScaleCss() {
  const scale = Number(localStorage.getItem('textScale') ?? 1);
  if (scale === 1) return '';
  return SCALE_LIMITS.flatMap(([limit, ...selectors]) =>
    buildScaleRules(`:where(${selectors.join(', ')})`, Math.min(scale, limit)),
  ).join('\n');
}
