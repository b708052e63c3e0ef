import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The link at the end of the header of the section `title`. */
export function SectionAction({ title, label, onPress }) {
  return (
    <Touchable
      label={`${label}, ${title}`}
      onPress={onPress}
      className="min-h-11 min-w-11 items-end justify-center"
    >
      <Text
        variant="secondary"
        weight="semibold"
        tone="accentText"
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A section's title, with an `action` of `{ label, onPress }` or a secondary `detail` at its end. */
export function SectionHeader({ title, badge, detail, action, className = '' }) {
  return (
    <View className={`min-h-11 flex-row items-center gap-2 ${className}`}>
      <Text role="heading" variant="section" numberOfLines={2} className="shrink">
        {title}
      </Text>
      {badge}
      <View className="grow" />
      {Boolean(detail) && (
        <Text variant="secondary" weight="medium" tone="textSecondary">
          {detail}
        </Text>
      )}
      {action && <SectionAction title={title} {...action} />}
    </View>
  );
}
