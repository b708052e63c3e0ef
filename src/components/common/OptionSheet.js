import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playSelectionHaptic } from '../../services/shell/feedback';
import { matchesQuery } from '../../utils/common/search';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

function SearchableOptions({ options, searchLabel, renderOption }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={options.filter((option) => matchesQuery(option.searchText ?? option.label, query))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatches')}
            action={{ label: t('common.clearSearch'), onPress: () => setQuery('') }}
          />
        }
      />
    </>
  );
}

/**
 * A sheet of `options` of `{ value, label, subtitle?, leading?, searchText?, script? }`. With `searchLabel`
 * it is searchable. It closes on a choice, unless `multiple`.
 */
export function OptionSheet({
  options,
  selectedValues,
  multiple = false,
  searchLabel,
  onSelect,
  footer,
  ...sheetProps
}) {
  function selectOption(option) {
    playSelectionHaptic();
    onSelect(option.value);
    if (!multiple) sheetProps.onClose();
  }

  function renderOption(option) {
    const isSelected = selectedValues.includes(option.value);
    return (
      <ListRow
        key={option.value}
        role={multiple ? 'checkbox' : 'radio'}
        label={option.label}
        aria-checked={isSelected}
        title={option.label}
        script={option.script}
        subtitle={option.subtitle}
        leading={option.leading}
        trailing={isSelected && <Icon icon={Check} tone="accentText" />}
        trailingIcon={null}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <Sheet tall={Boolean(searchLabel)} {...sheetProps}>
      {searchLabel ? (
        <SearchableOptions
          options={options}
          searchLabel={searchLabel}
          renderOption={renderOption}
        />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
      {footer}
    </Sheet>
  );
}
