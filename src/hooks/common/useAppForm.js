import { useForm, useWatch } from 'react-hook-form';

import { parseNumber } from '../../utils/common/parseNumber';

/**
 * The app's one kind of form: react-hook-form's `useForm`, validated as the user types. `values`
 * holds every field as entered. `numberRules` names the NumberFields; `numbers` holds the Big of
 * each, or is null while any is invalid. Spread `getFieldProps(name)` into a field.
 */
export function useAppForm({ numberRules = {}, ...options }) {
  const form = useForm({ mode: 'onChange', ...options });
  const { control } = form;
  const values = useWatch({ control });
  const numberEntries = Object.entries(numberRules).map(([name, rules]) => [
    name,
    parseNumber(values[name], rules).value,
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
      ...(name in numberRules && { numberRules: numberRules[name] }),
    }),
  };
}
