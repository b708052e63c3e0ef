/** The one parser of typed numbers. It accepts every language's digits and separators. */
import Big from 'big.js';

const MAX_LENGTH = 30;
const SMALLEST_GROUPED_VALUE = 1000;
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0e50]; // Arabic-Indic, Persian, Thai
const NON_LATIN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const INVISIBLE_MARK = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Space, apostrophes and U+066C only group digits; U+066B only starts the decimals. */
function createNumberPattern(groupSeparator, decimalSeparator) {
  const separator = `[${groupSeparator} '\u2019\u066c]`;
  const thousandsGroups = `[1-9]\\d{0,2}(?:${separator}\\d{3})+`;
  const indianGroups = `[1-9]\\d?(?:,\\d{2})+,\\d{3}`;
  const integer = `\\d*|${thousandsGroups}${groupSeparator === ',' ? `|${indianGroups}` : ''}`;
  return new RegExp(`^(${integer})(?:[${decimalSeparator}\u066b](\\d*))?$`);
}

const NUMBER_PATTERNS = [createNumberPattern(',', '.'), createNumberPattern('.', ',')];

function convertDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return String(codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint));
}

function normalizeInput(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARK, '')
    .replace(NON_LATIN_DIGIT, convertDigit)
    .replace(/\u3002/g, '.')
    .replace(/\u060c/g, ',')
    .trim();
}

/** Returns each distinct value that `input` can mean, ascending: `1,085` is 1.085 or 1085. */
function listCandidateValues(input) {
  if (input.length > MAX_LENGTH || !/\d/.test(input)) return [];
  const values = NUMBER_PATTERNS.map((pattern) => pattern.exec(input))
    .filter(Boolean)
    .map(([, integer, decimals = '']) => new Big(`0${integer.replace(/\D/g, '')}.${decimals}0`))
    .sort((a, b) => a.cmp(b));
  return values.length === 2 && values[0].eq(values[1]) ? [values[0]] : values;
}

function isNear(value, referenceValue) {
  return value.gt(referenceValue / 10) && value.lt(referenceValue * 10);
}

/** Returns the value of an `input` with one mark before three digits, or undefined if ambiguous. */
function resolveAmbiguity(input, [decimalValue, groupedValue], rules, separators) {
  if ('referenceValue' in rules) {
    const { referenceValue } = rules;
    return [decimalValue, groupedValue].find(
      (value) => referenceValue && isNear(value, referenceValue),
    );
  }
  const mark = input.at(-4);
  if (mark === separators?.group) return groupedValue;
  const isExpectedFraction = mark === separators?.decimal && rules.maxDecimals >= 3;
  return isExpectedFraction || rules.max < SMALLEST_GROUPED_VALUE ? decimalValue : undefined;
}

function hasTooManyDecimals(value, { maxDecimals, allowsTinyValues }) {
  if (maxDecimals === undefined) return false;
  const truncatedValue = value.round(maxDecimals, Big.roundDown);
  return !truncatedValue.eq(value) && !(allowsTinyValues && truncatedValue.eq(0));
}

/**
 * Parses a positive number. A price's `rules` have the key `referenceValue`, the current price if
 * there is one, which decides what `1,085` means; for any other number `separators` decides.
 * `allowsTinyValues` exempts a value from `maxDecimals` if that many decimals are all zero.
 *
 * @param {string} text
 * @param {{min?: number | string, max?: number | string, maxDecimals?: number, allowsTinyValues?: boolean, referenceValue?: number}} [rules]
 * @param {{group: string, decimal: string}} [separators] Those of the user's language.
 * @returns {{value: Big} | {error: 'required' | 'invalid' | 'notPositive' | 'ambiguous' | 'belowMin' | 'aboveMax' | 'tooManyDecimals'}}
 */
export function parseNumber(text, rules = {}, separators = undefined) {
  const input = normalizeInput(text);
  if (input === '') return { error: 'required' };
  if (/^[-\u2212]/.test(input)) return { error: 'notPositive' };

  const values = listCandidateValues(input);
  if (values.length === 0) return { error: 'invalid' };
  const value =
    values.length === 1 ? values[0] : resolveAmbiguity(input, values, rules, separators);

  if (!value) return { error: 'ambiguous' };
  if (value.eq(0)) return { error: 'notPositive' };
  if (rules.min !== undefined && value.lt(rules.min)) return { error: 'belowMin' };
  if (rules.max !== undefined && value.gt(rules.max)) return { error: 'aboveMax' };
  if (hasTooManyDecimals(value, rules)) return { error: 'tooManyDecimals' };
  return { value };
}
