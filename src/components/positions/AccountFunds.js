import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsReadingOld, useLiveProfit } from '../../hooks/positions/usePositions';
import { formatAmount } from '../../i18n/numbers';
import { getChangeTone } from '../../utils/market/prices';
import { calculateLiveFunds } from '../../utils/positions/valuation';
import { Figure } from '../common/Figure';
import { Statistic } from '../common/Statistic';
import { Text } from '../common/Text';

/** The equity of `account` and its parts, moving with the quotes of `valuations`. */
export function AccountFunds({ account, valuations }) {
  const { t } = useTranslation();
  const profit = useLiveProfit(valuations);
  const positions = valuations.map(({ position }) => position);
  const { equity, freeMargin, marginLevel } = calculateLiveFunds(account, positions, profit);
  const oldTone = useIsReadingOld(account) ? 'textSecondary' : undefined;
  const profitText = formatAmount(profit, { signed: true });
  const statistics = [
    account.equity && ['balance', formatAmount(account.balance)],
    ['freeMargin', formatAmount(freeMargin)],
    marginLevel && ['marginLevel', `${formatAmount(marginLevel, { decimals: 0 })}%`],
    Number(account.reservedAmount) > 0 && ['available', formatAmount(account.availableBalance)],
  ].filter(Boolean);

  return (
    <View className="gap-2">
      <View>
        <Text variant="caption" tone="textSecondary">
          {account.equity ? t('positions.equity') : t('positions.funds.balance')}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Figure value={formatAmount(equity)} unit={account.currency} tone={oldTone} />
          {positions.length > 0 && (
            <Text
              numeric
              variant="section"
              tone={oldTone ?? getChangeTone(Number(profit))}
              aria-label={t('positions.floatingProfit', { amount: profitText })}
            >
              {profitText}
            </Text>
          )}
        </View>
      </View>
      <View
        className={`flex-row flex-wrap gap-y-2 ${statistics.length > 2 ? 'justify-between gap-x-4' : 'gap-x-10'}`}
      >
        {statistics.map(([name, value]) => (
          <Statistic key={name} label={t(`positions.funds.${name}`)} value={value} tone={oldTone} />
        ))}
      </View>
    </View>
  );
}
