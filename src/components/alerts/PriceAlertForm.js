import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveAlert } from '../../hooks/alerts/useAlerts';
import { useAppForm } from '../../hooks/common/useAppForm';
import { usePricePrefill } from '../../hooks/market/usePricePrefill';
import { getErrorMessage } from '../../i18n/errors';
import { useQuoteStore } from '../../stores/quoteStore';
import { getPipStep } from '../../utils/alerts/pipPresets';
import { formatPrice } from '../../utils/market/prices';
import { FieldError } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { NumberField } from '../common/NumberField';
import { SegmentedControl } from '../common/SegmentedControl';
import { AlertFormActions, getNoteChange, InstrumentSummary, NoteField } from './AlertFormParts';
import { LevelDistance } from './LevelDistance';
import { LevelPresets } from './LevelPresets';

const CONDITIONS = ['above', 'below'];

/** Reads the bid without subscribing, so that a tick does not re-render the form. */
function getBid(symbol) {
  return useQuoteStore.getState().quotes[symbol]?.bid;
}

function StepButton({ icon, label, onPress, className }) {
  return (
    <IconButton
      plain
      icon={icon}
      tone="accentText"
      label={label}
      onPress={onPress}
      className={className}
    />
  );
}

/**
 * Creates an alert, or edits `alert`. A new one starts at `initialPrice`, or else far enough above
 * the bid that it does not fire at once. `initialError` is the refusal that opened the form.
 */
export function PriceAlertForm({ instrument, alert, initialPrice, initialError, onClose }) {
  const { t } = useTranslation();
  const { symbol, digits, pipSize } = instrument;
  const givenPrice = alert?.price ?? initialPrice;
  const getDefaultPrice = (bid) => bid + getPipStep(bid, instrument) * Number(pipSize);
  const form = useAppForm({
    numberRules: { price: { maxDecimals: digits, referenceValue: getBid(symbol) ?? givenPrice } },
    defaultValues: {
      price: givenPrice ? formatPrice(givenPrice, instrument) : '',
      chosenCondition: alert?.condition ?? null,
      note: alert?.note ?? '',
    },
  });
  const [filledBid, setFilledBid] = useState(() => getBid(symbol));
  usePricePrefill(
    form,
    symbol,
    (quote) =>
      quote && !givenPrice ? { price: formatPrice(getDefaultPrice(quote.bid), instrument) } : {},
    (quote) => setFilledBid(quote.bid),
  );
  const action = useSaveAlert({
    alert,
    fixedValues: { type: 'price', symbol },
    successMessage: t('alerts.alertSaved'),
    onClose,
  });

  const price = form.numbers?.price.toNumber();
  // Until the user chooses, the side is judged against the prefilled bid, which ticks do not move.
  const condition = form.values.chosenCondition ?? (price < filledBid ? 'below' : 'above');
  const refusal = [
    { error: action.error, values: action.variables },
    { error: initialError, values: alert },
  ].find(
    ({ error, values }) => error && values.price === price && values.condition === condition,
  )?.error;

  function changePrice(newPrice) {
    if (newPrice > 0) form.setValue('price', formatPrice(newPrice, instrument));
  }

  const stepPrice = (pips) => changePrice((price ?? getBid(symbol)) + pips * Number(pipSize));
  const submitForm = form.handleSubmit(() =>
    action.submitAlert({ condition, price, ...getNoteChange(form.values, alert) }),
  );

  return (
    <>
      <InstrumentSummary instrument={instrument} />
      <SegmentedControl
        options={CONDITIONS.map((value) => ({ value, label: t(`alerts.conditions.${value}`) }))}
        value={condition}
        onChange={(value) => form.setValue('chosenCondition', value)}
      />
      <View className="gap-1.5">
        <NumberField
          centered
          variant="headline"
          {...form.getFieldProps('price')}
          label={t('alerts.level')}
          leading={
            <StepButton
              icon={Minus}
              label={t('alerts.stepDown')}
              onPress={() => stepPrice(-1)}
              className="-ms-3"
            />
          }
          trailing={
            <StepButton
              icon={Plus}
              label={t('alerts.stepUp')}
              onPress={() => stepPrice(1)}
              className="-me-3"
            />
          }
        />
        {refusal ? (
          <FieldError message={getErrorMessage(refusal)} />
        ) : (
          <LevelDistance instrument={instrument} price={price} align="center" />
        )}
        <LevelPresets instrument={instrument} onSelect={changePrice} />
      </View>
      <NoteField form={form} />
      <AlertFormActions action={action} alert={alert} onSubmit={submitForm} onClose={onClose} />
    </>
  );
}
