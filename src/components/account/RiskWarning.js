import { useTranslation } from 'react-i18next';

import { useAccountOptions } from '../../hooks/account/useAccounts';
import { Text } from '../common/Text';

/** The broker's own warning, in the user's language. */
export function RiskWarning() {
  const { i18n } = useTranslation();
  const warning = useAccountOptions().data?.riskWarnings[i18n.language];
  if (!warning) return null;
  return (
    <Text variant="caption" tone="textSecondary">
      {warning}
    </Text>
  );
}
