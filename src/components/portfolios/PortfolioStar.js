import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortfolioMutation, usePortfolios } from '../../hooks/portfolios/usePortfolios';
import { createPortfolio } from '../../services/api/portfolios';
import { loadPortfolios, toggleSymbol } from '../../services/portfolios/portfolios';
import { requireSignIn } from '../../services/session/signInPrompt';
import { showError, showSuccess } from '../../services/shell/feedback';
import { IconButton } from '../common/IconButton';
import { PortfolioChooser } from './PortfolioChooser';

/** With no portfolio it creates one, with one it adds or removes `symbol`, and with more it asks. */
export function PortfolioStar({ symbol, plain = true }) {
  const { t } = useTranslation();
  const isStarred = usePortfolios().data?.some(({ symbols }) => symbols.includes(symbol)) ?? false;
  const [chooserSymbol, setChooserSymbol] = useState(null);

  async function setStarred(shouldHoldSymbol) {
    const portfolios = await loadPortfolios();
    if (portfolios.length > 1) return setChooserSymbol(symbol);
    const portfolio =
      portfolios[0] ??
      (await createPortfolio({ name: t('portfolios.defaultName'), symbols: [symbol] }));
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
      {chooserSymbol && (
        <PortfolioChooser symbol={chooserSymbol} onClose={() => setChooserSymbol(null)} />
      )}
    </>
  );
}
