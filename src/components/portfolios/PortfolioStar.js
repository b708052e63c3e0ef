import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortfolioMutation, usePortfolios } from '../../hooks/portfolios/usePortfolios';
import { loadPortfolios, toggleSymbol } from '../../services/portfolios/portfolios';
import { requireSignIn } from '../../services/session/signInPrompt';
import { showError, showSuccess } from '../../services/shell/feedback';
import { IconButton } from '../common/IconButton';
import { PortfolioChooser } from './PortfolioChooser';
import { PortfolioNameSheet } from './PortfolioNameSheet';

/** With one portfolio it adds or removes `symbol`; otherwise it asks for a name or a choice. */
export function PortfolioStar({ symbol, plain = true }) {
  const { t } = useTranslation();
  const isStarred = usePortfolios().data?.some(({ symbols }) => symbols.includes(symbol)) ?? false;
  const [chooserSymbol, setChooserSymbol] = useState(null);
  const [firstSymbol, setFirstSymbol] = useState(null);

  async function setStarred(shouldHoldSymbol) {
    const portfolios = await loadPortfolios();
    if (portfolios.length > 1) return setChooserSymbol(symbol);
    if (portfolios.length === 0) return setFirstSymbol(symbol);
    const [portfolio] = portfolios;
    // A guest sees an empty star, also for a symbol that their portfolio already holds.
    if (portfolio.symbols.includes(symbol) !== shouldHoldSymbol)
      await toggleSymbol({ portfolio, symbol });
    const values = { symbol, name: portfolio.name };
    return showSuccess(
      shouldHoldSymbol ? t('portfolios.added', values) : t('portfolios.removed', values),
    );
  }

  const mutation = usePortfolioMutation(setStarred, { onError: showError });

  return (
    <>
      <IconButton
        plain={plain}
        icon={Star}
        filled={isStarred}
        tone={isStarred ? 'accentText' : 'textSecondary'}
        label={
          isStarred
            ? t('portfolios.starredSymbol', { symbol })
            : t('portfolios.addSymbol', { symbol })
        }
        disabled={mutation.isPending}
        onPress={() => requireSignIn(() => mutation.mutate(!isStarred))}
      />
      {firstSymbol && (
        <PortfolioNameSheet
          visible
          symbols={[firstSymbol]}
          onClose={() => setFirstSymbol(null)}
          onSaved={({ name }) => showSuccess(t('portfolios.added', { symbol: firstSymbol, name }))}
        />
      )}
      {chooserSymbol && (
        <PortfolioChooser symbol={chooserSymbol} onClose={() => setChooserSymbol(null)} />
      )}
    </>
  );
}
