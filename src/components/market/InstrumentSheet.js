import { useTranslation } from 'react-i18next';

import { useInstruments } from '../../hooks/market/useInstruments';
import { getInstrumentName, getInstrumentSearchText } from '../../i18n/names';
import { OptionSheet } from '../common/OptionSheet';
import { InstrumentIcon } from './InstrumentIcon';

/** A searchable OptionSheet of the catalogue, whose values are symbols; `firstSymbols` lead it. */
export function InstrumentSheet({ firstSymbols = [], ...props }) {
  const { t } = useTranslation();
  const { data: instruments = [] } = useInstruments();
  if (!props.visible) return null;

  const catalogueSymbols = instruments.map(({ symbol }) => symbol);
  const symbols = new Set([
    ...firstSymbols.filter((symbol) => catalogueSymbols.includes(symbol)),
    ...catalogueSymbols,
  ]);
  const options = [...symbols].map((symbol) => ({
    value: symbol,
    label: symbol,
    subtitle: getInstrumentName(symbol),
    searchText: getInstrumentSearchText(symbol),
    leading: <InstrumentIcon symbol={symbol} size={30} />,
  }));
  return <OptionSheet options={options} searchLabel={t('markets.search')} {...props} />;
}
