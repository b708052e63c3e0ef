import { useState } from 'react';

import { useCalculatorForms } from '../../hooks/calculators/useCalculatorForms';
import { Converter } from './Converter';
import { PipCalculator } from './PipCalculator';
import { PositionCalculator } from './PositionCalculator';
import { PRICE_NAMES, ProfitCalculator } from './ProfitCalculator';
import { AccountCurrencyField, InstrumentField } from './TradeFields';

/** Shows the calculator of `tab`, and holds the inputs of all. */
export function Calculators({ tab, instruments, initialSymbol, initialStopPips }) {
  const [symbol, setSymbol] = useState(initialSymbol);
  const instrument = instruments.find((item) => item.symbol === symbol) ?? instruments[0];
  const forms = useCalculatorForms(instrument, initialStopPips);

  function selectSymbol(nextSymbol) {
    if (nextSymbol === instrument.symbol) return;
    PRICE_NAMES.forEach((name) => forms.profit.resetField(name));
    setSymbol(nextSymbol);
  }

  const props = {
    form: forms[tab],
    instrument,
    currency: forms.typedAccount.values.currency,
    instrumentField: <InstrumentField instrument={instrument} onSelect={selectSymbol} />,
    currencyField: <AccountCurrencyField form={forms.typedAccount} />,
  };
  if (tab === 'converter') return <Converter form={forms.converter} instruments={instruments} />;
  if (tab === 'position') return <PositionCalculator {...props} accountForm={forms.typedAccount} />;
  return tab === 'pip' ? <PipCalculator {...props} /> : <ProfitCalculator {...props} />;
}
