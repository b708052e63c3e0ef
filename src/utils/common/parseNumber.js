/** The one parser of typed numbers. It accepts every language's digits and separators. */
import Big from 'big.js';

const MAX_LENGTH = 30;
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0e50]; // Arabic-Indic, Persian, Thai
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const DIRECTION_MARK = /[\u061c\u200e\u200f\u2066-\u2069]/g;

/** Space, apostrophes and U+066C only group digits; U+066B only starts the decimals. */
function createNumberPattern(groupSeparator, decimalSeparator) {
  const groupedInteger = `[1-9]\\d{0,2}(?:[${groupSeparator} '\u2019\u066c]\\d{3})+`;
  return new RegExp(`^(\\d*|${groupedInteger})(?:[${decimalSeparator}\u066b](\\d*))?$`);
}

const NUMBER_PATTERNS = [createNumberPattern(',', '.'), createNumberPattern('.', ',')];

function convertDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return String(codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint));
}

function normalizeInput(text) {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARK, '')
    .replace(NON_LATIN_DIGIT, convertDigit)
    .replace('\u3002', '.')
    .replace('\u060c', ',')
    .trim();
}

/** Returns each distinct value that `text` can mean: `1,085` is 1085 or 1.085. */
function listReadings(text) {
  if (text.length > MAX_LENGTH || !/\d/.test(text)) return [];
  const readings = NUMBER_PATTERNS.map((pattern) => pattern.exec(text))
    .filter(Boolean)
    .map(([, integer, decimals = '']) => new Big(`0${integer.replace(/\D/g, '')}.${decimals}0`));
  return readings.length === 2 && readings[0].eq(readings[1]) ? [readings[0]] : readings;
}

function isNear(value, referenceValue) {
  return value.gt(referenceValue / 10) && value.lt(referenceValue * 10);
}

/**
 * Parses a positive number. `referenceValue`, such as the current price, resolves an ambiguity.
 *
 * @param {string} text
 * @param {{min?: number | string, max?: number | string, maxDecimals?: number, referenceValue?: number}} [rules]
 * @returns {{value: Big} | {error: 'required' | 'invalid' | 'notPositive' | 'ambiguous' | 'belowMin' | 'aboveMax' | 'tooManyDecimals'}}
 */
export function parseNumber(text, { min, max, maxDecimals, referenceValue } = {}) {
  const input = normalizeInput(text);
  if (input === '') return { error: 'required' };
  if (/^[-\u2212]/.test(input)) return { error: 'notPositive' };

  const readings = listReadings(input);
  if (readings.length === 0) return { error: 'invalid' };
  const value =
    readings.length === 1
      ? readings[0]
      : readings.find((reading) => referenceValue && isNear(reading, referenceValue));

  if (!value) return { error: 'ambiguous' };
  if (value.eq(0)) return { error: 'notPositive' };
  if (min !== undefined && value.lt(min)) return { error: 'belowMin' };
  if (max !== undefined && value.gt(max)) return { error: 'aboveMax' };
  if (maxDecimals !== undefined && !value.round(maxDecimals).eq(value))
    return { error: 'tooManyDecimals' };
  return { value };
}
