import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { formatPercent } from '../../i18n/numbers';
import { getChangeTone } from '../../utils/market/prices';
import { listDrawdowns, listMonthlyReturns } from '../../utils/strategies/returnCurve';
import { Card } from '../common/Card';
import { Statistic } from '../common/Statistic';
import { Text } from '../common/Text';
import { CurveCard } from './CurveCard';

/** The monthly returns and the drawdown curve of a non-empty `curve`. */
export function TrackRecord({ curve }) {
  const { t } = useTranslation();
  const drawdowns = useMemo(() => listDrawdowns(curve), [curve]);
  return (
    <>
      <Card className="gap-3 p-4">
        <Text role="heading" variant="section">
          {t('strategies.monthlyReturns')}
        </Text>
        <View className="flex-row flex-wrap gap-y-3">
          {listMonthlyReturns(curve).map(({ date, returnPct }) => (
            <View key={date} className="w-1/3">
              <Statistic
                label={formatDate(parseISO(date), 'monthYear')}
                value={formatPercent(returnPct)}
                tone={getChangeTone(returnPct)}
              />
            </View>
          ))}
        </View>
      </Card>
      <CurveCard
        title={t('strategies.drawdown')}
        label={t('strategies.drawdown')}
        points={drawdowns}
        variant="headline"
      />
    </>
  );
}
