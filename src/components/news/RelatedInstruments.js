import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInstruments } from '../../hooks/market/useInstruments';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { selectInstruments } from '../../utils/market/symbols';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { ChartLink } from '../market/ChartLink';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { Price } from '../market/Price';
import { InstrumentSparkline } from '../market/Sparkline';
import { PipMove } from '../releases/PipMove';

function InstrumentRow({ instrument, basePrice }) {
  const { symbol } = instrument;
  return (
    <ChartLink instrument={instrument} className="min-h-16 flex-row items-center gap-2 py-2">
      <InstrumentIcon symbol={symbol} size={32} />
      <View className="flex-1 items-start">
        <Text numeric variant="label" weight="bold">
          {symbol}
        </Text>
        <PipMove instrument={instrument} basePrice={basePrice} variant="caption" />
      </View>
      <InstrumentSparkline symbol={symbol} width={52} height={24} />
      <View className="min-w-20 items-end">
        <Price instrument={instrument} />
      </View>
      <Icon icon={ChevronRight} size={18} tone="textSecondary" directional />
    </ChartLink>
  );
}

/** Live rows of the `symbols` that are still in the catalogue, with their move from `basePrices`. */
export function RelatedInstruments({ symbols, basePrices }) {
  const { t } = useTranslation();
  const { data: catalogue = [] } = useInstruments();
  const instruments = selectInstruments(catalogue, symbols);
  useQuoteSubscription(instruments.map(({ symbol }) => symbol));
  if (instruments.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('news.article.related')} detail={t('releases.sincePublication')} />
      <ListCard>
        {instruments.map((instrument) => (
          <InstrumentRow
            key={instrument.symbol}
            instrument={instrument}
            basePrice={basePrices?.[instrument.symbol]}
          />
        ))}
      </ListCard>
    </View>
  );
}
