import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortfolioMutation, usePortfolios } from '../../hooks/portfolios/usePortfolios';
import { toggleSymbol } from '../../services/portfolios/portfolios';
import { showError } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { OptionSheet } from '../common/OptionSheet';
import { PortfolioNameSheet } from './PortfolioNameSheet';

/** A sheet in which the user ticks the portfolios that hold `symbol`. */
export function PortfolioChooser({ symbol, onClose }) {
  const { t } = useTranslation();
  const { data: portfolios = [] } = usePortfolios();
  const [isCreating, setIsCreating] = useState(false);
  const toggle = usePortfolioMutation(toggleSymbol, { onError: showError });

  return (
    <>
      <OptionSheet
        visible
        multiple
        title={t('portfolios.choose', { symbol })}
        options={portfolios.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValues={portfolios
          .filter(({ symbols }) => symbols.includes(symbol))
          .map(({ id }) => id)}
        onSelect={(selectedId) =>
          toggle.mutate({ portfolio: portfolios.find(({ id }) => id === selectedId), symbol })
        }
        onClose={onClose}
        footer={
          <Button
            variant="secondary"
            icon={Plus}
            label={t('portfolios.new')}
            onPress={() => setIsCreating(true)}
          />
        }
      />
      <PortfolioNameSheet
        visible={isCreating}
        symbols={[symbol]}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
