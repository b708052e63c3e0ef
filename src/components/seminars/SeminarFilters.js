import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSeminarFilterOptions } from '../../hooks/seminars/useSeminars';
import { findLanguage } from '../../i18n/languages';
import { countSelectedOptions, SEMINAR_SCOPES } from '../../utils/seminars/seminars';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { QueryBoundary } from '../common/QueryBoundary';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';

/** Shows `options`, and any of `selectedValues` that is no longer one, so that it can be removed. */
function ChipsField({ label, options, selectedValues, getLabel = String, onChange }) {
  const values = [...new Set([...options, ...selectedValues])];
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

function OptionFields({ filter, onChange }) {
  const { t } = useTranslation();
  const query = useSeminarFilterOptions();
  return (
    <QueryBoundary compact query={query} errorTitle={t('seminars.loadError')}>
      {(options) => (
        <>
          <ChipsField
            label={t('seminars.language')}
            options={options.languages}
            selectedValues={filter.languages}
            getLabel={(code) => findLanguage(code).name}
            onChange={(languages) => onChange({ languages })}
          />
          <ChipsField
            label={t('seminars.city')}
            options={options.cities}
            selectedValues={filter.cities}
            onChange={(cities) => onChange({ cities })}
          />
        </>
      )}
    </QueryBoundary>
  );
}

/** The scope, and a sheet of languages and cities. Each change applies at once. */
export function SeminarFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedCount = countSelectedOptions(filter);
  const updateFilter = (changes) => onChange({ ...filter, ...changes });

  return (
    <View className="mx-4 mb-3 flex-row items-center gap-2">
      <SegmentedControl
        options={SEMINAR_SCOPES.map((value) => ({ value, label: t(`seminars.scopes.${value}`) }))}
        value={filter.scope}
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
        <OptionFields filter={filter} onChange={updateFilter} />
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
