import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '../../services/shell/feedback';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is `radio` for one choice out of several, `checkbox` for many, or `switch` or `button`. */
export function Chip({
  label,
  selected = false,
  leading,
  trailing,
  numeric,
  role = 'radio',
  onPress,
}) {
  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={handlePress}
      className="min-h-11 justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center gap-2 rounded-full border px-4 ${selected ? 'border-accent bg-accent' : 'border-border bg-card'}`}
      >
        {leading}
        <Text
          variant="secondary"
          weight="semibold"
          tone={selected ? 'onAccent' : 'textSecondary'}
          numeric={numeric}
        >
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips that spans the screen; its parent has no horizontal padding. */
export function ChipRow({ children, className = '' }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={`shrink-0 grow-0 ${className}`}
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
