import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from '../../i18n/numbers';
import { Text } from '../common/Text';

function getInitials(alias) {
  const words = alias.split(' ').filter(Boolean).slice(0, 2);
  return words.map(([initial]) => initial.toUpperCase()).join('');
}

/** The manager's initials, alias and follower count. `variant` is the alias's text variant. */
export function StrategyHeader({ strategy, variant = 'section', trailing }) {
  const { t } = useTranslation();
  const { managerAlias, followers } = strategy;
  return (
    <View className="flex-row items-center gap-3">
      <View
        aria-hidden
        className="h-11 w-11 items-center justify-center rounded-full bg-accentContainer"
      >
        <Text weight="bold" tone="accentText" allowFontScaling={false}>
          {getInitials(managerAlias)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant={variant} numberOfLines={2}>
          {managerAlias}
        </Text>
        <Text variant="secondary" tone="textSecondary">
          {t('strategies.followerCount', {
            count: followers,
            formattedCount: formatAmount(followers, { decimals: 0 }),
          })}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
