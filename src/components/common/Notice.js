import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Icon } from './Icon';
import { TINTS } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message inside a screen, with an optional `action` of `{ label, onPress }`. */
export function Notice({ message, tint = 'accent', icon = Info, action, className = '' }) {
  return (
    <View
      role={tint === 'negative' ? 'alert' : undefined}
      className={`flex-row items-center gap-3 rounded-xl px-3 ${TINTS[tint].className} ${className}`}
    >
      <Icon icon={icon} size={18} tone={TINTS[tint].tone} />
      <Text variant="secondary" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center"
        >
          <Text variant="secondary" weight="semibold" tone="accentText" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
