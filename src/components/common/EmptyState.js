import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** An icon, a sentence and one `action`, which holds Button's props. `compact` fits in a card. */
export function EmptyState({ icon, title, message, action, compact = false }) {
  return (
    <View
      className={`items-center justify-center gap-2 px-6 ${compact ? 'py-5' : 'grow pb-20 pt-10'}`}
    >
      <View
        className={`items-center justify-center rounded-full bg-accentContainer ${compact ? 'h-12 w-12' : 'mb-3 h-20 w-20'}`}
      >
        <Icon icon={icon} size={compact ? 22 : 34} tone="accentText" />
      </View>
      <Text variant={compact ? 'section' : 'heading'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={compact ? 'secondary' : 'body'} tone="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && (
        <Button variant={compact ? 'secondary' : 'primary'} className="mt-3 min-w-36" {...action} />
      )}
    </View>
  );
}
