import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/common/useClock';
import { formatAge } from '../../i18n/dates';
import { formatPercent } from '../../i18n/numbers';
import { getChangeTone } from '../../utils/market/prices';
import { CARD_CLASS_NAME } from '../common/Card';
import { Pill } from '../common/Pill';
import { Statistic } from '../common/Statistic';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PercentChange } from '../market/Change';
import { Sparkline } from '../market/Sparkline';
import { RiskScore } from './RiskScore';
import { StrategyHeader } from './StrategyHeader';

export function StrategyCard({ strategy }) {
  const { t } = useTranslation();
  const { id, risk, returnPct, maxDrawdownPct, firstDate, sparkline, isStopping } = strategy;
  const now = useNow();
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/strategy/${id}`)}
      className={`${CARD_CLASS_NAME} mx-4 mb-3 gap-3 p-4`}
    >
      <StrategyHeader strategy={strategy} trailing={<RiskScore risk={risk} />} />
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <Text variant="caption" tone="textSecondary">
            {t('strategies.totalReturn')}
          </Text>
          <PercentChange percent={returnPct} variant="headline" />
        </View>
        <Sparkline values={sparkline} tone={getChangeTone(returnPct)} width={148} height={44} />
      </View>
      {Boolean(firstDate) && (
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2 border-t border-border pt-3">
          <Statistic
            numeric={false}
            label={t('strategies.trackRecord')}
            value={formatAge(parseISO(firstDate), now)}
          />
          <Statistic label={t('strategies.maxDrawdown')} value={formatPercent(-maxDrawdownPct)} />
        </View>
      )}
      {isStopping && (
        <View className="flex-row items-center gap-2">
          <Pill label={t('strategies.copyStates.stopping')} />
          <Text variant="caption" tone="textSecondary" className="flex-1">
            {t('strategies.stoppingHint')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
