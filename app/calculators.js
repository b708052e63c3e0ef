import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Calculators } from '../src/components/calculators/Calculators';
import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { ScrollBody } from '../src/components/common/ScrollBody';
import { SegmentedControl } from '../src/components/common/SegmentedControl';
import { useInstruments } from '../src/hooks/market/useInstruments';

const TABS = ['profit', 'pip', 'converter', 'position'];

/** Takes `tab`, `symbol` and `stopPips`; the last implies Position size. */
export default function CalculatorsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const defaultTab = params.stopPips ? 'position' : 'profit';
  const [tab, setTab] = useState(TABS.includes(params.tab) ? params.tab : defaultTab);

  return (
    <Screen title={t('calculators.title')}>
      <ScrollBody>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`calculators.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <QueryBoundary query={useInstruments()} errorTitle={t('markets.loadError')}>
          {(instruments) => (
            <Calculators
              tab={tab}
              instruments={instruments}
              initialSymbol={params.symbol}
              initialStopPips={Number(params.stopPips)}
            />
          )}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
