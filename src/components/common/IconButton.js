import { View } from 'react-native';

import { INSET_CLASS_NAME } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A 44-point icon control. `plain` removes its background; `badgeCount` above 0 is shown. */
export function IconButton({
  icon,
  label,
  tone,
  size,
  filled,
  directional,
  plain = false,
  badgeCount = 0,
  className = '',
  ...props
}) {
  return (
    <Touchable
      label={label}
      className={`h-11 w-11 items-center justify-center rounded-xl ${plain ? '' : INSET_CLASS_NAME} ${props.disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={size} filled={filled} directional={directional} />
      {badgeCount > 0 && (
        <View className="absolute -end-1 -top-1 min-w-[18px] items-center rounded-full bg-accent px-1 py-px">
          <Text variant="micro" weight="bold" tone="onAccent" numeric>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
