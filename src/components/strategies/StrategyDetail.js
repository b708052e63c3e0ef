import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { formatAmount, formatPercent } from '../../i18n/numbers';
import { findWorstDay } from '../../utils/strategies/returnCurve';
import { RiskWarning } from '../account/RiskWarning';
import { Card, ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { Text } from '../common/Text';
import { formatDay } from './CurveCard';
import { FollowActions } from './FollowActions';
import { FollowSummary } from './FollowSummary';
import { ReturnCard } from './ReturnCard';
import { formatRisk, getRiskLevel, RiskScore } from './RiskScore';
import { StrategyHeader } from './StrategyHeader';
import { TrackRecord } from './TrackRecord';

function StatisticRow({ value, tone, ...rowProps }) {
  const figure = (
    <Text numeric variant="section" weight="bold" tone={tone}>
      {value}
    </Text>
  );
  return <ListRow {...rowProps} trailing={figure} />;
}

function Statistics({ strategy: { risk, maxDrawdownPct, minInvest, curve } }) {
  const { t } = useTranslation();
  const riskLevel = getRiskLevel(risk);
  const worstDay = curve.length > 0 && findWorstDay(curve);
  return (
    <ListCard>
      <StatisticRow
        title={t('strategies.maxDrawdown')}
        subtitle={t('strategies.maxDrawdownHint')}
        value={formatPercent(-maxDrawdownPct)}
      />
      {worstDay && (
        <StatisticRow
          title={t('strategies.worstDay')}
          subtitle={formatDay(worstDay)}
          value={formatPercent(worstDay.returnPct)}
        />
      )}
      <StatisticRow
        title={t('strategies.minInvest')}
        subtitle={t('strategies.minInvestHint')}
        value={formatAmount(minInvest)}
      />
      <StatisticRow
        title={t('strategies.risk')}
        subtitle={t(`strategies.riskLevels.${riskLevel.name}`)}
        value={formatRisk(risk)}
        tone={riskLevel.tone}
      />
    </ListCard>
  );
}

export function StrategyDetail({ strategy, follows, onRefresh }) {
  const { t } = useTranslation();
  const { risk, description, curve, isListed } = strategy;
  return (
    <ScrollBody
      onRefresh={onRefresh}
      footer={<FollowActions strategy={strategy} follow={follows[0]} />}
    >
      <StrategyHeader strategy={strategy} variant="headline" trailing={<RiskScore risk={risk} />} />
      {Boolean(description) && <Text tone="textSecondary">{description}</Text>}
      {!isListed && <Notice message={t('refusals.strategy_closed')} />}
      {follows.map((follow) => (
        <FollowSummary key={follow.id} follow={follow} />
      ))}
      {curve.length > 0 ? (
        <ReturnCard curve={curve} />
      ) : (
        <Card>
          <EmptyState compact icon={ChartLine} title={t('strategies.noHistory')} />
        </Card>
      )}
      <Notice tint="neutral" message={t('strategies.pastPerformance')} />
      <Statistics strategy={strategy} />
      {curve.length > 0 && <TrackRecord curve={curve} />}
      <RiskWarning />
    </ScrollBody>
  );
}
