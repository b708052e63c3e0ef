import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCountryName, listCountryCodes } from '../../i18n/names';
import { COUNTRY_ALIASES } from '../../utils/verification/countryAliases';
import { Flag } from '../common/Flag';
import { OptionSheet } from '../common/OptionSheet';
import { SelectField } from '../common/SelectField';

/** Returns the countries sorted in `language`, searchable also by English name, code and alias. */
function listCountryOptions(language) {
  const collator = new Intl.Collator(language);
  return listCountryCodes()
    .map((code) => ({
      value: code,
      label: getCountryName(code),
      searchText: `${getCountryName(code)} ${getCountryName(code, 'en')} ${code} ${COUNTRY_ALIASES[code] ?? ''}`,
      leading: <Flag country={code} size={24} />,
    }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

export function CountryField({ control }) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => listCountryOptions(i18n.language), [i18n.language]);
  const { field, fieldState } = useController({
    control,
    name: 'country',
    rules: { required: t('profile.errors.country') },
  });

  return (
    <>
      <SelectField
        label={t('profile.fields.country')}
        placeholder={t('profile.chooseCountry')}
        value={field.value && getCountryName(field.value)}
        leading={Boolean(field.value) && <Flag country={field.value} />}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('profile.fields.country')}
        searchLabel={t('profile.searchCountries')}
        options={options}
        selectedValues={[field.value]}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
