import { useTranslation } from 'react-i18next';

import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { Sheet } from '../common/Sheet';
import { PriceAlertForm } from './PriceAlertForm';

/** Creates an alert of `instrument`, optionally at `initialPrice`, or edits `alert`. */
export function PriceAlertSheet({ visible, ...formProps }) {
  const { t } = useTranslation();
  const { instrument, alert, onClose } = formProps;
  useQuoteSubscription(visible ? [instrument.symbol] : []);
  return (
    <Sheet
      visible={visible}
      title={alert ? t('alerts.editAlert') : t('alerts.newAlert')}
      onClose={onClose}
    >
      <PriceAlertForm {...formProps} />
    </Sheet>
  );
}
