import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { InstrumentIcon } from '../market/InstrumentIcon';

const MAX_PREVIEW_ICONS = 3;

/** With `onMove` the card shows arrows that call it with -1 or 1, and does not open. */
export function PortfolioCard({ portfolio, isFirst, isLast, onMove }) {
  const { t } = useTranslation();
  const { id, name, symbols } = portfolio;
  const trailing = onMove ? (
    <View className="flex-row gap-2">
      <IconButton
        icon={ArrowUp}
        label={t('portfolios.moveUp', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('portfolios.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  ) : (
    isFirst && <Pill tint="accent" label={t('portfolios.onDashboard')} />
  );
  const subtitle = t('portfolios.instrumentCount', { count: symbols.length });

  return (
    <Card className="mx-4 mb-3 px-4 py-1">
      <ListRow
        title={name}
        subtitle={subtitle}
        trailing={trailing}
        onPress={onMove ? undefined : () => router.push(`/portfolio/${id}`)}
      />
      {!onMove && symbols.length > 0 && (
        <View className="flex-row items-center gap-2.5 pb-3">
          {symbols.slice(0, MAX_PREVIEW_ICONS).map((symbol) => (
            <InstrumentIcon key={symbol} symbol={symbol} size={30} />
          ))}
          <Text
            variant="caption"
            tone="textSecondary"
            script="latin"
            numberOfLines={2}
            className="flex-1"
          >
            {symbols.join(' · ')}
          </Text>
        </View>
      )}
    </Card>
  );
}
