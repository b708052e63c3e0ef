import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field, getControlClassName } from './Field';
import { Input } from './Input';

/** A text input of a react-hook-form form. `rules` return translated messages. */
export function TextField({
  control,
  name,
  rules,
  label,
  hint,
  leading,
  trailing,
  className,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={error?.message} className={className}>
      <View
        className={`${getControlClassName({ hasError: Boolean(error), isFocused })} ${inputProps.editable === false ? 'opacity-60' : 'opacity-100'}`}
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
