import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useAccountsWithPositions,
  useLiveProfit,
  usePositions,
  useValuations,
} from '../../hooks/positions/usePositions';
import { formatMoney } from '../../i18n/numbers';
import { formatTrade } from '../../i18n/positions';
import { getChangeTone } from '../../utils/market/prices';
import { ChartText } from '../chart/ChartText';

const MAX_POSITION_COUNT = 20;

function EntryLabel({ name, valuation }) {
  const profit = useLiveProfit([valuation]);
  return (
    <View className="flex-row items-center gap-1">
      <ChartText weight="semibold" tone="text">
        {name}
      </ChartText>
      <ChartText numeric weight="semibold" tone={getChangeTone(Number(profit))}>
        {formatMoney(profit, valuation.currency, { signed: true })}
      </ChartText>
    </View>
  );
}

/** Returns the chart levels of the newest positions in `symbol`: entry, stop and target. */
export function usePositionLevels(symbol) {
  const { t } = useTranslation();
  const [account] = useAccountsWithPositions();
  const valuations = useValuations(usePositions(account).data, symbol);
  return valuations.slice(-MAX_POSITION_COUNT).flatMap((valuation) => {
    const { position } = valuation;
    const prefix = account.type === 'demo' ? `${t('accounts.types.demo')} · ` : '';
    const name = prefix + formatTrade(position);
    const createExitLevel = (field, tone) => ({
      id: `${position.id} ${field}`,
      price: position[field],
      tone,
      name: t(`positions.${field}`),
      label: t(`positions.${field}`),
    });
    const label = <EntryLabel name={name} valuation={valuation} />;
    return [
      createExitLevel('stopLoss', 'negative'),
      createExitLevel('takeProfit', 'positive'),
      { id: position.id, price: position.openPrice, tone: 'textSecondary', name, label },
    ].filter(({ price }) => price);
  });
}
