import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrencyName } from '../../i18n/names';
import { OptionSheet } from '../common/OptionSheet';
import { SelectField } from '../common/SelectField';
import { CurrencyIcon } from '../market/InstrumentIcon';

function createOption(currency) {
  return {
    value: currency,
    label: currency,
    subtitle: getCurrencyName(currency),
    searchText: [currency, getCurrencyName(currency), getCurrencyName(currency, 'en')].join(' '),
    leading: <CurrencyIcon currency={currency} size={28} />,
  };
}

export function CurrencyField({ label, currencies, value, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={`${value} · ${getCurrencyName(value)}`}
        leading={<CurrencyIcon currency={value} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          visible
          title={label}
          searchLabel={t('calculators.searchCurrency')}
          options={currencies.map(createOption)}
          selectedValues={[value]}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
