import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { usePolicyRates } from '../../hooks/overview/useOverview';
import { formatDate } from '../../i18n/dates';
import { formatAmount, formatSigned, isolateLeftToRight } from '../../i18n/numbers';
import { QueryBoundary } from '../common/QueryBoundary';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CurrencyIcon } from '../market/InstrumentIcon';

function Cell({ children, ...textProps }) {
  return (
    <View className="w-16 items-end">
      <Text
        tone="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
        {...textProps}
      >
        {children}
      </Text>
    </View>
  );
}

function BankRow({ currency, rate, lastChange, nextMeeting, eventId }) {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => router.push(`/event/${eventId}`)}
      className="min-h-12 flex-row items-center gap-2 py-1"
    >
      <CurrencyIcon currency={currency} size={20} />
      <View className="flex-1">
        <Text variant="label">{t(`overview.banks.${currency}`)}</Text>
        {lastChange && (
          <Text variant="micro" weight="regular" tone="textSecondary">
            {t('overview.lastChange', {
              change: isolateLeftToRight(formatSigned(lastChange.points, 2)),
              date: formatDate(lastChange.time, 'full'),
            })}
          </Text>
        )}
      </View>
      <Cell numeric variant="label" weight="bold" tone="text">
        {rate === null ? '' : `${formatAmount(rate)}%`}
      </Cell>
      <Cell variant="caption">{nextMeeting && formatDate(nextMeeting, 'dayMonth')}</Cell>
    </Touchable>
  );
}

/** Renders nothing while the calendar has no rate decisions. */
export function CentralBanks() {
  const { t } = useTranslation();
  const query = usePolicyRates();
  if (query.data?.items.length === 0) return null;
  return (
    <View>
      <View className="flex-row items-center gap-2 pb-1 pt-3">
        <Text role="heading" variant="section" className="flex-1">
          {t('overview.centralBanks')}
        </Text>
        <Cell variant="micro" weight="regular">
          {t('overview.rate')}
        </Cell>
        <Cell variant="micro" weight="regular">
          {t('overview.nextMeeting')}
        </Cell>
      </View>
      <QueryBoundary inline query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) => items.map((rate) => <BankRow key={rate.currency} {...rate} />)}
      </QueryBoundary>
    </View>
  );
}
