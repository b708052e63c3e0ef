/** The fields that several calculators share. */
import Big from 'big.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { formatDecimal, parseAmount } from '../../i18n/numbers';
import { LOT_RULES } from '../../utils/calculators/calculators';
import { clamp } from '../../utils/common/clamp';
import { ChoiceField } from '../common/ChoiceField';
import { IconButton } from '../common/IconButton';
import { NumberField } from '../common/NumberField';
import { SegmentedControl } from '../common/SegmentedControl';
import { SelectField } from '../common/SelectField';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { InstrumentSheet } from '../market/InstrumentSheet';
import { Price } from '../market/Price';

const CURRENCY_OPTIONS = ['USD', 'EUR', 'GBP'].map((currency) => ({
  value: currency,
  label: currency,
}));

export function InstrumentField({ instrument, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { symbol } = instrument;
  useQuoteSubscription([symbol]);

  return (
    <>
      <SelectField
        label={t('markets.instrument')}
        value={symbol}
        leading={<InstrumentIcon symbol={symbol} size={28} />}
        trailing={<Price instrument={instrument} />}
        onPress={() => setIsOpen(true)}
      />
      <InstrumentSheet
        visible={isOpen}
        title={t('markets.instrument')}
        selectedValues={[symbol]}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The `lots` field of a useAppForm `form`. Its buttons step by 0.01 up to 0.10, then by 0.10. */
export function LotsField({ form }) {
  const { t } = useTranslation();

  function stepLots(direction) {
    const text = form.getValues('lots');
    // The second parse reads a value outside LOT_RULES, which the step then clamps.
    const lots = parseAmount(text, LOT_RULES).value ?? parseAmount(text).value ?? new Big(0);
    const isFineStep = direction > 0 ? lots.lt(0.1) : lots.lte(0.1);
    const nextLots = lots.plus(direction * (isFineStep ? 0.01 : 0.1)).toNumber();
    form.setValue('lots', formatDecimal(clamp(nextLots, LOT_RULES.min, LOT_RULES.max), 2));
  }

  return (
    <NumberField
      {...form.getFieldProps('lots')}
      centered
      label={t('calculators.lots')}
      leading={
        <IconButton
          plain
          icon={Minus}
          tone="accentText"
          label={t('calculators.fewerLots')}
          onPress={() => stepLots(-1)}
          className="-ms-3"
        />
      }
      trailing={
        <IconButton
          plain
          icon={Plus}
          tone="accentText"
          label={t('calculators.moreLots')}
          onPress={() => stepLots(1)}
          className="-me-3"
        />
      }
    />
  );
}

export function SideField({ form }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={['buy', 'sell'].map((value) => ({ value, label: t(`calculators.${value}`) }))}
      value={form.values.side}
      onChange={(side) => form.setValue('side', side)}
    />
  );
}

export function AccountCurrencyField({ form }) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...form.getFieldProps('currency')}
      numeric
      label={t('calculators.accountCurrency')}
      options={CURRENCY_OPTIONS}
    />
  );
}
