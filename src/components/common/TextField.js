import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field, getControlClassName } from './Field';
import { Input } from './Input';

/** A text input of a react-hook-form form. `rules` return translated messages; `error` is the server's. */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  error,
  leading,
  trailing,
  className,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  const errorMessage = fieldState.error?.message ?? error;
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={errorMessage} className={className}>
      <View
        className={`${getControlClassName({ hasError: Boolean(errorMessage), isFocused })} ${inputProps.editable === false ? 'opacity-60' : 'opacity-100'}`}
      >
        {leading}
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
