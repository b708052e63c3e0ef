import { useForm, useWatch } from 'react-hook-form';

import { parseAmount } from '../../i18n/numbers';

/**
 * The app's one kind of form: react-hook-form's `useForm`, validated as the user types. `values`
 * holds every field as entered. `numberRules`, which may be a function of `values`, names the
 * NumberFields; `numbers` holds the Big of each, or is null while any is invalid. Spread
 * `getFieldProps(name)` into a field.
 */
export function useAppForm({ numberRules = {}, ...options }) {
  const form = useForm({ mode: 'onChange', ...options });
  const { control } = form;
  const values = useWatch({ control });
  const rulesByName = typeof numberRules === 'function' ? numberRules(values) : numberRules;
  const numberEntries = Object.entries(rulesByName).map(([name, rules]) => [
    name,
    parseAmount(values[name], rules).value,
  ]);

  return {
    ...form,
    values,
    numbers: numberEntries.every(([, value]) => value) ? Object.fromEntries(numberEntries) : null,
    setValue: (name, value) =>
      form.setValue(name, value, { shouldValidate: true, shouldDirty: true }),
    getFieldProps: (name) => ({
      control,
      name,
      ...(name in rulesByName && { numberRules: rulesByName[name] }),
    }),
  };
}
