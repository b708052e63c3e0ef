import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Segment({ option, isSelected, numeric, onPress }) {
  const tone = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={option.label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-11 flex-auto py-[3px]"
    >
      <View
        className={`grow items-center justify-center rounded-[9px] px-1.5 ${isSelected ? 'bg-accentContainer' : 'bg-transparent'}`}
      >
        {option.icon ? (
          <Icon icon={option.icon} tone={tone} />
        ) : (
          <Text
            variant="secondary"
            weight="semibold"
            tone={tone}
            numeric={numeric}
            align="center"
            maxFontSizeMultiplier={MAX_CONTROL_SCALE}
          >
            {option.label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** One choice out of `options` of `{ value, label, icon? }`; an icon replaces the visible label. */
export function SegmentedControl({ options, value, onChange, numeric, className = '' }) {
  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      role="tablist"
      className={`flex-row rounded-xl border border-border bg-card px-[3px] ${className}`}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          numeric={numeric}
          onPress={() => selectOption(option)}
        />
      ))}
    </View>
  );
}
