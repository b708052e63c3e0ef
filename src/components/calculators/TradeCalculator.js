import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { PipCalculator } from './PipCalculator';
import { PositionCalculator } from './PositionCalculator';
import { ProfitCalculator } from './ProfitCalculator';
import { AccountCurrencyField, InstrumentField } from './TradeFields';

const CALCULATORS = { profit: ProfitCalculator, pip: PipCalculator, position: PositionCalculator };

/** Gives the calculator of `kind` its live rate, and the two fields of `sharedForm`. */
export function TradeCalculator({ kind, instrument, sharedForm, initialStopPips }) {
  const exchange = useExchangeRate(instrument.symbol.split('/')[1], sharedForm.values.currency);
  const Calculator = CALCULATORS[kind];
  return (
    <Calculator
      instrument={instrument}
      exchange={exchange}
      initialStopPips={initialStopPips}
      instrumentField={
        <InstrumentField
          instrument={instrument}
          onSelect={(symbol) => sharedForm.setValue('symbol', symbol)}
        />
      }
      currencyField={<AccountCurrencyField form={sharedForm} />}
    />
  );
}
