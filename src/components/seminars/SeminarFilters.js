import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findLanguage } from '../../i18n/languages';
import { listDistinctCities, SEMINAR_SCOPES } from '../../utils/seminars/seminars';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';

function ChipsField({ label, values, selectedValues, getLabel = String, onChange }) {
  if (values.length === 0) return null;

  function toggleValue(value) {
    const otherValues = selectedValues.filter((other) => other !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <Field label={label}>
      <ChipGroup>
        {values.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={getLabel(value)}
            selected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/** The scope, and a sheet of the languages and cities of `seminars`. Each change applies at once. */
export function SeminarFilters({ seminars, filter, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { scope, languages, cities } = filter;
  const selectedCount = languages.length + cities.length;
  const updateFilter = (changes) => onChange({ ...filter, ...changes });

  return (
    <View className="mx-4 mb-3 flex-row items-center gap-2">
      <SegmentedControl
        options={SEMINAR_SCOPES.map((value) => ({ value, label: t(`seminars.scopes.${value}`) }))}
        value={scope}
        onChange={(value) => updateFilter({ scope: value })}
        className="flex-1"
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t('calendar.filters')}
        badgeCount={selectedCount}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('calendar.filters')} onClose={() => setIsOpen(false)}>
        <ChipsField
          label={t('seminars.language')}
          values={[...new Set([...seminars.map(({ language }) => language), ...languages])]}
          selectedValues={languages}
          getLabel={(code) => findLanguage(code).name}
          onChange={(values) => updateFilter({ languages: values })}
        />
        <ChipsField
          label={t('seminars.city')}
          values={listDistinctCities([...cities, ...seminars.map(({ city }) => city)])}
          selectedValues={cities}
          onChange={(values) => updateFilter({ cities: values })}
        />
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('calendar.clear')}
            disabled={selectedCount === 0}
            onPress={() => updateFilter({ languages: [], cities: [] })}
            className="flex-1"
          />
          <Button
            label={t('seminars.showSeminars')}
            onPress={() => setIsOpen(false)}
            className="flex-[2]"
          />
        </View>
      </Sheet>
    </View>
  );
}
