import { ActivityIndicator } from 'react-native-paper';

import { MAX_CONTROL_SCALE, MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/common/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'border border-border bg-inset', tone: 'text' },
  danger: { className: 'bg-negativeContainer', tone: 'negative' },
  plain: { className: '', tone: 'accentText' },
};

const DISABLED_VARIANT = { className: 'bg-neutralContainer', tone: 'textSecondary' };
const DISABLED_PLAIN_VARIANT = { className: '', tone: 'textSecondary' };

/** A `dense` button shares a toolbar or a footer: its padding is narrower and its label scales less. */
export function Button({
  label,
  icon,
  variant = 'primary',
  loading = false,
  disabled = false,
  dense = false,
  className = '',
  ...props
}) {
  const { colors } = useTheme();
  const disabledVariant = variant === 'plain' ? DISABLED_PLAIN_VARIANT : DISABLED_VARIANT;
  const { className: variantClassName, tone } =
    disabled && !loading ? disabledVariant : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={disabled || loading}
      aria-busy={loading}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl py-2 ${dense ? 'px-2.5' : 'px-4'} ${variantClassName} ${className}`}
      {...props}
    >
      {loading && <ActivityIndicator size={18} color={colors[tone]} />}
      {!loading && icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text
        weight="semibold"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={dense ? MAX_CONTROL_SCALE : MAX_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
