import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Converter } from '../src/components/calculators/Converter';
import { TradeCalculator } from '../src/components/calculators/TradeCalculator';
import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { ScrollBody } from '../src/components/common/ScrollBody';
import { SegmentedControl } from '../src/components/common/SegmentedControl';
import { useAppForm } from '../src/hooks/common/useAppForm';
import { useInstruments } from '../src/hooks/market/useInstruments';

const TABS = ['profit', 'pip', 'converter', 'position'];

/** With `symbol` and `stopPips`, as an event passes them, it opens on Position size. */
export default function CalculatorsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [tab, setTab] = useState(params.stopPips ? 'position' : 'profit');
  const sharedForm = useAppForm({ defaultValues: { symbol: params.symbol, currency: 'USD' } });

  function renderCalculator(instruments) {
    if (tab === 'converter') return <Converter instruments={instruments} />;
    const instrument =
      instruments.find((item) => item.symbol === sharedForm.values.symbol) ?? instruments[0];
    return (
      <TradeCalculator
        kind={tab}
        instrument={instrument}
        sharedForm={sharedForm}
        initialStopPips={Number(params.stopPips)}
      />
    );
  }

  return (
    <Screen title={t('calculators.title')}>
      <ScrollBody>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`calculators.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <QueryBoundary query={useInstruments()} errorTitle={t('markets.loadError')}>
          {renderCalculator}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
