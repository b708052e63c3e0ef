import { router, useIsFocused } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../src/components/common/IconButton';
import { Screen } from '../../src/components/common/Screen';
import { InstrumentBrowser } from '../../src/components/market/InstrumentBrowser';
import { MarketStatus } from '../../src/components/market/MarketStatus';
import { MarketTabs } from '../../src/components/market/MarketTabs';
import { TutorialTarget } from '../../src/components/onboarding/TutorialTarget';
import { Overview } from '../../src/components/overview/Overview';
import { useBackHandler } from '../../src/hooks/common/useBackHandler';
import { useInstruments } from '../../src/hooks/market/useInstruments';
import { selectMarketsTab, useSettingsStore } from '../../src/stores/settingsStore';

export default function MarketsScreen() {
  const { t } = useTranslation();
  const tab = useSettingsStore((state) => state.marketsTab);
  // Null until a search starts. The Dashboard can change the tab, which ends the search.
  const [search, setSearch] = useState(null);
  const query = search?.tab === tab ? search.query : null;
  const setQuery = (text) => setSearch({ tab, query: text });
  const isOverviewTab = tab === 'overview';
  const showsOverview = isOverviewTab && query === null;
  const listTab = isOverviewTab ? 'major' : tab;
  const selectedListTab = query?.trim() ? null : listTab;
  const { data: instruments = [] } = useInstruments();
  const statusInstrument = instruments.find(({ group }) => group === listTab) ?? instruments[0];
  useBackHandler(useIsFocused() && isOverviewTab && !showsOverview, () => setSearch(null));

  function selectTab(selectedTab) {
    setSearch(null);
    selectMarketsTab(selectedTab);
  }

  const actions = (
    <>
      <MarketStatus symbol={statusInstrument?.symbol} />
      {showsOverview && (
        <IconButton icon={Search} label={t('markets.search')} onPress={() => setQuery('')} />
      )}
      <IconButton
        icon={Briefcase}
        label={t('markets.portfolios')}
        onPress={() => router.push('/portfolios')}
      />
    </>
  );

  return (
    <Screen tab title={t('tabs.markets')} actions={actions}>
      <TutorialTarget name="marketFilters" padding={2}>
        <MarketTabs value={showsOverview ? tab : selectedListTab} onChange={selectTab} />
      </TutorialTarget>
      {showsOverview ? (
        <Overview onSelectCurrency={setQuery} />
      ) : (
        <InstrumentBrowser
          key={tab}
          tab={listTab}
          query={query ?? ''}
          onChangeQuery={setQuery}
          autoFocus={isOverviewTab && query === ''}
        />
      )}
    </Screen>
  );
}
