import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { PipCalculator } from './PipCalculator';
import { PositionCalculator } from './PositionCalculator';
import { ProfitCalculator } from './ProfitCalculator';
import { AccountCurrencyField, InstrumentField } from './TradeFields';

const CALCULATORS = { profit: ProfitCalculator, pip: PipCalculator, position: PositionCalculator };

/** Gives the calculator of `kind` its live rate and the two fields that all of them have. */
export function TradeCalculator({
  kind,
  instrument,
  onSelectSymbol,
  currency,
  onChangeCurrency,
  initialStopPips,
}) {
  const exchange = useExchangeRate(instrument.symbol.split('/')[1], currency);
  const Calculator = CALCULATORS[kind];
  return (
    <Calculator
      instrument={instrument}
      exchange={exchange}
      initialStopPips={initialStopPips}
      instrumentField={<InstrumentField instrument={instrument} onSelect={onSelectSymbol} />}
      currencyField={<AccountCurrencyField currency={currency} onChange={onChangeCurrency} />}
    />
  );
}
