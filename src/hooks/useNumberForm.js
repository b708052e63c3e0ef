import { useForm, useWatch } from 'react-hook-form';

import { parseNumber } from '../utils/parseNumber';

/**
 * A form of NumberFields that is evaluated as the user types. `rulesByName` holds each field's
 * number rules. `values` holds each field's Big, or is null while any field is invalid.
 */
export function useNumberForm(rulesByName, defaultValues) {
  const { control, setValue, getValues, reset } = useForm({ mode: 'onChange', defaultValues });
  const texts = useWatch({ control });
  const entries = Object.entries(rulesByName).map(([name, rules]) => [
    name,
    parseNumber(texts[name], rules).value,
  ]);

  return {
    values: entries.every(([, value]) => value) ? Object.fromEntries(entries) : null,
    reset,
    getText: getValues,
    setText: (name, text) => setValue(name, text, { shouldValidate: true }),
    getFieldProps: (name) => ({ control, name, numberRules: rulesByName[name] }),
  };
}
