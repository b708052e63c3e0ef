import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function ToastCard({ icon, tone, text1: title, text2: body, isVisible, onPress, hide }) {
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility([title, body].join(' '));
  }, [isVisible, title, body]);

  function handlePress() {
    hide();
    onPress();
  }

  if (!title) return null;
  return (
    <Touchable
      role="alert"
      aria-hidden={!isVisible}
      onPress={handlePress}
      className="mx-4 min-h-14 flex-row items-center gap-3 self-stretch rounded-2xl border border-border bg-inset px-4 py-3"
    >
      <Icon icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        {Boolean(body) && (
          <Text variant="secondary" tone="textSecondary">
            {body}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG = {
  success: (props) => <ToastCard {...props} icon={CircleCheck} tone="positive" />,
  error: (props) => <ToastCard {...props} icon={CircleAlert} tone="negative" />,
  info: (props) => <ToastCard {...props} icon={BellRing} tone="accentText" />,
};

export function ToastHost() {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} visibilityTime={3000} />
  );
}
