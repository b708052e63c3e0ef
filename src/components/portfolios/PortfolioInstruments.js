import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstruments } from '../../hooks/market/useInstruments';
import { usePortfolioMutation } from '../../hooks/portfolios/usePortfolios';
import { useSymbolRemoval } from '../../hooks/portfolios/useSymbolRemoval';
import { toggleSymbol } from '../../services/portfolios/portfolios';
import { showError } from '../../services/shell/feedback';
import { selectInstruments } from '../../utils/market/symbols';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Footer } from '../common/ScrollBody';
import { InstrumentSheet } from '../market/InstrumentSheet';
import { MarketList } from '../market/MarketList';

export function PortfolioInstruments({ portfolio }) {
  const { t } = useTranslation();
  const instruments = selectInstruments(useInstruments().data ?? [], portfolio.symbols);
  const [isAdding, setIsAdding] = useState(false);
  const toggle = usePortfolioMutation((symbol) => toggleSymbol({ portfolio, symbol }), {
    onError: showError,
  });
  const { remove, undo, removedSymbol } = useSymbolRemoval(portfolio);
  const addAction = {
    label: t('portfolios.addInstruments'),
    icon: Plus,
    onPress: () => setIsAdding(true),
  };

  const renderRemoveButton = (symbol) => (
    <IconButton
      plain
      icon={CircleMinus}
      tone="textSecondary"
      label={t('portfolios.removeSymbol', { symbol })}
      onPress={() => remove(symbol)}
    />
  );

  return (
    <>
      {instruments.length === 0 ? (
        <EmptyState
          icon={ChartCandlestick}
          title={t('portfolios.noInstruments')}
          action={addAction}
        />
      ) : (
        <MarketList instruments={instruments} renderAction={renderRemoveButton} />
      )}
      {removedSymbol && !portfolio.symbols.includes(removedSymbol) && (
        <Notice
          tint="neutral"
          message={t('portfolios.removed', { symbol: removedSymbol, name: portfolio.name })}
          action={{ label: t('common.undo'), onPress: undo }}
          className="mx-4 mb-2"
        />
      )}
      {instruments.length > 0 && (
        <Footer>
          <Button {...addAction} />
        </Footer>
      )}
      <InstrumentSheet
        multiple
        visible={isAdding}
        title={t('portfolios.addInstruments')}
        selectedValues={portfolio.symbols}
        onSelect={toggle.mutate}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
