import { useEffect } from 'react';

import { formatDecimal, parseAmount } from '../../i18n/numbers';
import { useCalculatorStore } from '../../stores/calculatorStore';
import { getDecimalCount, LOT_RULES } from '../../utils/calculators/calculators';
import { useAppForm } from '../common/useAppForm';
import { useQuote } from '../market/useQuotes';

const DEFAULT_STOP_PIPS = 30;
const MONEY_RULES = { maxDecimals: 2, max: 1_000_000_000 };
const LEVERAGE_RULES = { maxDecimals: 0, max: 10_000 };
const PERCENT_RULES = { maxDecimals: 2, max: 100 };
const STOP_RULES = { maxDecimals: 1, max: 1_000_000 };

function useProfitForm(instrument) {
  const bid = useQuote(instrument.symbol)?.bid;
  const priceRules = { referenceValue: bid, maxDecimals: instrument.digits, max: 1_000_000 };
  return useAppForm({
    numberRules: { openPrice: priceRules, closePrice: priceRules, lots: LOT_RULES },
    defaultValues: { side: 'buy', openPrice: '', closePrice: '', lots: formatDecimal(1, 2) },
  });
}

function usePositionForm(initialStopPips) {
  return useAppForm({
    numberRules: ({ riskUnit }) => ({
      stopPips: STOP_RULES,
      ...(riskUnit === 'percent' ? { riskPercent: PERCENT_RULES } : { riskAmount: MONEY_RULES }),
    }),
    defaultValues: {
      side: 'buy',
      riskUnit: 'percent',
      riskPercent: '1',
      riskAmount: '',
      stopPips: formatDecimal(
        Number.isFinite(initialStopPips) ? initialStopPips : DEFAULT_STOP_PIPS,
      ),
    },
  });
}

/** The form that stands for an account when the user has none. Its values are remembered. */
function useTypedAccountForm() {
  const stored = useCalculatorStore.getState();
  const form = useAppForm({
    numberRules: { balance: MONEY_RULES, leverage: LEVERAGE_RULES },
    defaultValues: { ...stored, balance: stored.balance ? formatDecimal(stored.balance) : '' },
  });
  const { currency } = form.values;
  const balance = parseAmount(form.values.balance, MONEY_RULES).value?.toFixed() ?? null;
  const leverage = parseAmount(form.values.leverage, LEVERAGE_RULES).value?.toFixed();
  useEffect(() => {
    useCalculatorStore.setState({ balance, currency, ...(leverage && { leverage }) });
  }, [balance, currency, leverage]);
  return form;
}

/** The forms of all calculators, which outlive a change of tab. */
export function useCalculatorForms(instrument, initialStopPips) {
  return {
    profit: useProfitForm(instrument),
    pip: useAppForm({
      numberRules: { lots: LOT_RULES },
      defaultValues: { lots: formatDecimal(1, 2) },
    }),
    converter: useAppForm({
      numberRules: ({ from }) => ({
        amount: { ...MONEY_RULES, maxDecimals: getDecimalCount(from), allowsTinyValues: true },
      }),
      defaultValues: { amount: '100', from: 'EUR', to: 'USD' },
    }),
    position: usePositionForm(initialStopPips),
    typedAccount: useTypedAccountForm(),
  };
}
