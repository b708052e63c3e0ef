import { Switch as PaperSwitch } from 'react-native-paper';

import { useTheme } from '../../hooks/common/useTheme';

export function Switch({ label, ...props }) {
  const { colors } = useTheme();
  return (
    <PaperSwitch
      accessible
      // Unlike View, React Native's Switch does not translate aria-* props.
      accessibilityLabel={label}
      accessibilityState={{ checked: props.value, disabled: props.disabled }}
      color={colors.accent}
      thumbColor={colors.white}
      trackColor={{ true: colors.accent, false: colors.textSecondary }}
      hitSlop={12}
      {...props}
    />
  );
}
