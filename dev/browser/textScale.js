/** Emulates the phone's text size: set `textScale` in localStorage, such as to 1.3, and reload. */
import {
  MAX_CONTROL_SCALE,
  MAX_FIGURE_SCALE,
  MAX_FONT_SCALE,
} from '../../src/constants/typography';

const PIXEL_SIZES = Array.from({ length: 64 }, (_, index) => index + 1);
/** The text that the app limits to MAX_CONTROL_SCALE: tabs, pills and screen titles. */
const CONTROL_SELECTOR = `:is([role='tab'] *, :not([role='radio'], [role='checkbox']) > .rounded-full > *, .min-h-\\[60px\\] > *)`;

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
  return [
    ...buildScaleRules('*', Math.min(scale, MAX_FONT_SCALE)),
    ...buildScaleRules('[style*="tabular-nums"]', Math.min(scale, MAX_FIGURE_SCALE)),
    ...buildScaleRules(CONTROL_SELECTOR, Math.min(scale, MAX_CONTROL_SCALE)),
  ].join('\n');
}
