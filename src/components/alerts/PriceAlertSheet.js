import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { MoveAlertForm } from './MoveAlertForm';
import { PriceAlertForm } from './PriceAlertForm';

const FORMS_BY_TYPE = { price: PriceAlertForm, move: MoveAlertForm };

function TypedForm(formProps) {
  const { t } = useTranslation();
  const { alert } = formProps;
  const [type, setType] = useState(alert?.type ?? 'price');
  const Form = FORMS_BY_TYPE[type];
  const options = Object.keys(FORMS_BY_TYPE).map((value) => ({
    value,
    label: t(`alerts.types.${value}`),
  }));
  return (
    <>
      {!alert && <SegmentedControl options={options} value={type} onChange={setType} />}
      <Form {...formProps} />
    </>
  );
}

/** Creates a level or move alert of `instrument`, optionally at `initialPrice`, or edits `alert`. */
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
      <TypedForm {...formProps} />
    </Sheet>
  );
}
