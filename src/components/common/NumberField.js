import { useTranslation } from 'react-i18next';

import { formatAmount, parseAmount } from '../../i18n/numbers';
import { TextField } from './TextField';

function formatLimit(limit) {
  return (
    limit && formatAmount(limit, { decimals: String(Number(limit)).split('.')[1]?.length ?? 0 })
  );
}

/**
 * A TextField for a positive number. The form holds the typed text: read it with
 * `parseAmount(text, numberRules)`. `validate` gets the parsed Big and may return a message.
 */
export function NumberField({ numberRules = {}, validate, ...props }) {
  const { t } = useTranslation();

  function validateText(text) {
    const { value, error } = parseAmount(text, numberRules);
    if (!error) return validate?.(value);
    const { min, max, maxDecimals } = numberRules;
    return t(`numberErrors.${error}`, {
      min: formatLimit(min),
      max: formatLimit(max),
      maxDecimals,
    });
  }

  return (
    <TextField
      numeric
      inputMode="decimal"
      autoCorrect={false}
      maxLength={30}
      rules={{ validate: validateText }}
      {...props}
    />
  );
}
