import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccounts } from '../../hooks/account/useAccounts';
import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useLiveSpread } from '../../hooks/market/useSpreads';
import { formatMoney, formatPips } from '../../i18n/numbers';
import { calculatePipValue } from '../../utils/calculators/calculators';
import { NO_VALUE } from '../../utils/market/prices';
import { ListCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';

const DEFAULT_CURRENCY = 'USD';

/** What `pips` cost on one lot, in the currency of the user's first account. */
function CostPerLot({ instrument, pips }) {
  const currency = useAccounts().data?.[0]?.currency ?? DEFAULT_CURRENCY;
  const { rate } = useExchangeRate(instrument.symbol.split('/')[1], currency);
  const isKnown = rate !== null && pips !== undefined;
  const cost = isKnown && calculatePipValue({ instrument, lots: 1, rate }).times(pips);
  return (
    <Text numeric variant="label" weight="semibold" align="end" className="min-w-20">
      {cost ? formatMoney(cost, currency) : NO_VALUE}
    </Text>
  );
}

function CostRow({ instrument, label, detail, badge, pips }) {
  const { t } = useTranslation();
  return (
    <View accessible className="min-h-11 flex-row items-center gap-2 py-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" weight="regular">
            {label}
          </Text>
          {badge}
        </View>
        {Boolean(detail) && (
          <Text variant="caption" tone="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="secondary" tone="textSecondary">
        {t('releases.pips', { pips: formatPips(pips) })}
      </Text>
      <CostPerLot instrument={instrument} pips={pips} />
    </View>
  );
}

function LiveCostRow({ instrument }) {
  const { t } = useTranslation();
  const { pips, isWide } = useLiveSpread(instrument);
  useQuoteSubscription([instrument.symbol]);
  const badge = isWide && <Pill tint="accent" label={t('spreads.wideBadge')} />;
  return <CostRow instrument={instrument} label={t('spreads.now')} badge={badge} pips={pips} />;
}

/** The spread now, usually and at past releases, in pips and money per lot. */
export function SpreadCosts({ instrument, spread, showsLiveSpread }) {
  const { t } = useTranslation();
  const sample = t('reactions.sampleSize', { count: spread.sampleSize });
  const rows = [
    { label: t('spreads.usual'), pips: spread.usualPips },
    { label: t('spreads.medianPeak'), detail: sample, pips: spread.medianPeakPips },
    { label: t('spreads.maxPeak'), detail: sample, pips: spread.maxPeakPips },
  ].filter(({ pips }) => pips !== null);
  if (rows.length === 0 && !showsLiveSpread) return null;
  return (
    <View testID="spreadCosts">
      <SectionHeader title={t('spreads.title')} detail={t('spreads.perLot')} />
      <ListCard>
        {showsLiveSpread && <LiveCostRow instrument={instrument} />}
        {rows.map((row) => (
          <CostRow key={row.label} instrument={instrument} {...row} />
        ))}
      </ListCard>
    </View>
  );
}
