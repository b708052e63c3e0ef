import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/common/EmptyState';
import { IconButton } from '../../src/components/common/IconButton';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { Screen } from '../../src/components/common/Screen';
import { SearchField } from '../../src/components/common/SearchField';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { MarketList } from '../../src/components/market/MarketList';
import { MarketStatus } from '../../src/components/market/MarketStatus';
import { TutorialTarget } from '../../src/components/onboarding/TutorialTarget';
import { PortfolioStar } from '../../src/components/portfolios/PortfolioStar';
import { useInstruments } from '../../src/hooks/market/useInstruments';
import { getInstrumentSearchText } from '../../src/i18n/names';
import { matchesQuery } from '../../src/utils/common/search';

const GROUPS = ['major', 'minor', 'exotic', 'metal'];

const renderStar = (symbol) => <PortfolioStar symbol={symbol} />;

export default function MarketsScreen() {
  const { t } = useTranslation();
  const instrumentsQuery = useInstruments();
  const [group, setGroup] = useState(GROUPS[0]);
  const [query, setQuery] = useState('');
  // A search covers all groups, so no tab is selected meanwhile.
  const isSearching = query.trim() !== '';
  const instruments = (instrumentsQuery.data ?? []).filter((instrument) =>
    isSearching
      ? matchesQuery(getInstrumentSearchText(instrument.symbol), query)
      : instrument.group === group,
  );

  function selectGroup(selectedGroup) {
    setQuery('');
    setGroup(selectedGroup);
  }

  const emptyState = isSearching
    ? {
        title: t('markets.noMatches', { query: query.trim() }),
        action: { label: t('common.clearSearch'), onPress: () => setQuery('') },
      }
    : {
        title: t('markets.emptyGroup'),
        action: { label: t('markets.showMajors'), onPress: () => selectGroup(GROUPS[0]) },
      };
  const actions = (
    <>
      <MarketStatus symbol={instruments[0]?.symbol} />
      <IconButton
        icon={Briefcase}
        label={t('markets.portfolios')}
        onPress={() => router.push('/portfolios')}
      />
    </>
  );

  return (
    <Screen tab title={t('tabs.markets')} actions={actions}>
      <TutorialTarget name="marketFilters" className="gap-2.5 px-4">
        <SearchField label={t('markets.search')} value={query} onChangeText={setQuery} />
        <SegmentedControl
          options={GROUPS.map((value) => ({ value, label: t(`markets.groups.${value}`) }))}
          value={isSearching ? null : group}
          onChange={selectGroup}
        />
      </TutorialTarget>
      <QueryBoundary query={instrumentsQuery} errorTitle={t('markets.loadError')}>
        {() =>
          instruments.length > 0 ? (
            <MarketList
              key={isSearching ? 'search' : group}
              instruments={instruments}
              renderAction={renderStar}
            />
          ) : (
            <EmptyState icon={SearchX} {...emptyState} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
