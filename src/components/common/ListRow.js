import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a ListCard. With `onPress` it is a button that ends in `trailingIcon`. */
export function ListRow({
  icon,
  leading,
  title,
  script,
  subtitle,
  value,
  trailing,
  tone = 'text',
  trailingIcon = ChevronRight,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      className="min-h-[52px] flex-row items-center gap-3 py-2.5"
      onPress={onPress}
      {...props}
    >
      {icon ? <Icon icon={icon} tone={tone === 'text' ? 'accentText' : tone} /> : leading}
      <View className="flex-1">
        <Text weight="medium" tone={tone} script={script}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" tone="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="label" tone="textSecondary" align="end" className="max-w-[55%]">
          {value}
        </Text>
      )}
      {trailing}
      {onPress && trailingIcon && (
        <Icon icon={trailingIcon} size={18} tone="textSecondary" directional />
      )}
    </Container>
  );
}
