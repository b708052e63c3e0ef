import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function getControlClassName({ hasError, isFocused }) {
  const focusBorder = isFocused ? 'border-accentText' : 'border-border';
  return `min-h-12 flex-row items-center gap-2 rounded-xl border bg-inset px-3.5 ${hasError ? 'border-negative' : focusBorder}`;
}

export function FieldError({ message }) {
  useEffect(() => {
    // `aria-live` works only on Android.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={16} tone="negative" />
      <Text variant="secondary" tone="negative" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** A control with its label above, and its error or else its hint below. */
export function Field({ label, error, hint, children, className = '' }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="secondary" weight="medium" tone="textSecondary">
        {label}
      </Text>
      {children}
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && (
        <Text variant="caption" tone="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
