import Activity from 'lucide-react-native/icons/activity';
import { View } from 'react-native';

import { Icon } from './Icon';

export function Logo({ size = 30 }) {
  return (
    <View
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Icon icon={Activity} size={size * 0.62} tone="onAccent" />
    </View>
  );
}
