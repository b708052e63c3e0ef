import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInstruments } from '../../hooks/market/useInstruments';
import { useSelectedPortfolio } from '../../hooks/portfolios/usePortfolios';
import { getInstrumentSearchText } from '../../i18n/names';
import { selectMarketsTab } from '../../stores/settingsStore';
import { matchesQuery } from '../../utils/common/search';
import { selectInstruments } from '../../utils/market/symbols';
import { EmptyState } from '../common/EmptyState';
import { QueryBoundary } from '../common/QueryBoundary';
import { SearchField } from '../common/SearchField';
import { PortfolioChips } from '../portfolios/PortfolioChips';
import { PortfolioEmptyState } from '../portfolios/PortfolioEmptyState';
import { PortfolioNameSheet } from '../portfolios/PortfolioNameSheet';
import { PortfolioStar } from '../portfolios/PortfolioStar';
import { MarketList } from './MarketList';

const renderStar = (symbol) => <PortfolioStar symbol={symbol} />;

/** A currency code finds only its own pairs: "AUD" does not find the Saudi riyal. */
function searchInstruments(instruments, query) {
  const code = query.toUpperCase();
  const pairs = instruments.filter(({ symbol }) => symbol.split('/').includes(code));
  if (pairs.length > 0) return pairs;
  return instruments.filter(({ symbol }) => matchesQuery(getInstrumentSearchText(symbol), query));
}

/** The live list of `tab`, which is `mine` or a group. A `query` searches all groups instead. */
export function InstrumentBrowser({ tab, query, onChangeQuery, autoFocus }) {
  const { t } = useTranslation();
  const instrumentsQuery = useInstruments();
  const selection = useSelectedPortfolio();
  const [isCreating, setIsCreating] = useState(false);
  const searchText = query.trim();
  const showsPortfolio = tab === 'mine' && !searchText;

  function listInstruments(catalogue) {
    if (searchText) return searchInstruments(catalogue, searchText);
    if (showsPortfolio) return selectInstruments(catalogue, selection.portfolio?.symbols ?? []);
    return catalogue.filter(({ group }) => group === tab);
  }

  function renderEmptyState() {
    if (showsPortfolio)
      return (
        <PortfolioEmptyState portfolio={selection.portfolio} onCreate={() => setIsCreating(true)} />
      );
    const title = searchText
      ? t('markets.noMatches', { query: searchText })
      : t('markets.emptyGroup');
    const action = searchText
      ? { label: t('common.clearSearch'), onPress: () => onChangeQuery('') }
      : { label: t('markets.showMajors'), onPress: () => selectMarketsTab('major') };
    return <EmptyState icon={SearchX} title={title} action={action} />;
  }

  const header = (
    <View className="gap-1 pt-2">
      <SearchField
        label={t('markets.search')}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        className="mx-4"
      />
      {showsPortfolio && selection.portfolio && <PortfolioChips {...selection} />}
    </View>
  );

  return (
    <>
      <MarketList
        instruments={listInstruments(instrumentsQuery.data ?? [])}
        renderAction={renderStar}
        header={header}
        emptyState={
          <QueryBoundary query={instrumentsQuery} errorTitle={t('markets.loadError')}>
            {renderEmptyState}
          </QueryBoundary>
        }
      />
      <PortfolioNameSheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={({ id }) => router.push(`/portfolio/${id}`)}
      />
    </>
  );
}
