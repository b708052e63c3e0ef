import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLazySelectedAccount } from '../../hooks/account/useAccounts';
import { useInstrument } from '../../hooks/market/useInstruments';
import { openMetaTrader } from '../../services/platforms/metaTrader';
import { showError } from '../../services/shell/feedback';
import { compactSymbol } from '../../utils/market/symbols';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

/**
 * Opens MetaTrader at `account`, by default the selected one, and at the catalogue's `symbol`.
 * Without an account it offers a demo. `compact` shortens the label to the platform's name.
 */
export function OpenPlatformButton({ account, symbol, compact, ...buttonProps }) {
  const { t } = useTranslation();
  const [isOfferingDemo, setIsOfferingDemo] = useState(false);
  const selection = useLazySelectedAccount();
  // A catalogue that version 1 cached has no platformSymbol.
  const platformSymbol = useInstrument(symbol)?.platformSymbol ?? (symbol && compactSymbol(symbol));
  const platform =
    (account ?? selection.account)?.platform ?? (selection.isKnown ? 'MT5' : 'MT4/5');
  const label = t('platforms.open', { platform });

  async function openPlatform() {
    const targetAccount = account ?? (await selection.loadAccount());
    if (targetAccount) await openMetaTrader(targetAccount, platformSymbol);
    else setIsOfferingDemo(true);
  }

  function openDemoForm() {
    setIsOfferingDemo(false);
    router.push('/open-account?type=demo');
  }

  return (
    <>
      <Button
        icon={ExternalLink}
        label={compact ? platform : label}
        aria-label={label}
        loading={selection.isLoading}
        onPress={() => openPlatform().catch(showError)}
        {...buttonProps}
      />
      <ConfirmDialog
        visible={isOfferingDemo}
        title={t('strategies.noAccountTitle')}
        message={t('accounts.emptyMessage')}
        confirmLabel={t('accounts.openDemo')}
        onConfirm={openDemoForm}
        onCancel={() => setIsOfferingDemo(false)}
      />
    </>
  );
}
