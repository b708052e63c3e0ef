import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';

import { Field, getControlClassName } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that shows the chosen `value` and opens a picker through `onPress`. */
export function SelectField({
  label,
  value,
  placeholder,
  error,
  hint,
  leading,
  trailing,
  icon = ChevronDown,
  disabled,
  onPress,
  className,
}) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <Touchable
        label={`${label}, ${value || placeholder}`}
        disabled={disabled}
        onPress={handlePress}
        className={`${getControlClassName({ hasError: Boolean(error) })} ${disabled ? 'opacity-60' : 'opacity-100'}`}
      >
        {leading}
        <Text
          weight={value ? 'medium' : 'regular'}
          tone={value ? 'text' : 'textSecondary'}
          numberOfLines={1}
          className="flex-1"
        >
          {value || placeholder}
        </Text>
        {trailing}
        <Icon icon={icon} size={18} tone="textSecondary" />
      </Touchable>
    </Field>
  );
}
