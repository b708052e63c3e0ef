import BellPlus from 'lucide-react-native/icons/bell-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveAlert } from '../../hooks/alerts/useAlerts';
import { useAppForm } from '../../hooks/common/useAppForm';
import { getErrorMessage } from '../../i18n/errors';
import { getInstrumentName } from '../../i18n/names';
import { useQuoteStore } from '../../stores/quoteStore';
import { parseNumber } from '../../utils/common/parseNumber';
import { formatPercent, formatPrice } from '../../utils/market/prices';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { FieldError } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { NumberField } from '../common/NumberField';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { Price } from '../market/Price';
import { DeleteAlertButton } from './DeleteAlertDialog';
import { LevelDistance } from './LevelDistance';

const CONDITIONS = ['above', 'below'];
const OFFSET_PERCENTS = [-0.5, -0.1, 0.1, 0.5];

/** Reads the bid without subscribing, so that a tick does not re-render the form. */
function getBid(symbol) {
  return useQuoteStore.getState().quotes[symbol]?.bid;
}

function InstrumentSummary({ instrument }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<InstrumentIcon symbol={instrument.symbol} />}
      title={instrument.symbol}
      subtitle={getInstrumentName(instrument.symbol)}
      trailing={
        <View className="items-end">
          <Text variant="micro" tone="textSecondary">
            {t('markets.bid')}
          </Text>
          <Price instrument={instrument} size={16} />
        </View>
      }
    />
  );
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

/** `initialError` is the refusal that made the user open the form. */
export function PriceAlertForm({ instrument, alert, initialError, onClose }) {
  const { t } = useTranslation();
  const { symbol, digits, pipSize } = instrument;
  const [initialPrice] = useState(() => alert?.price ?? getBid(symbol));
  const [condition, setCondition] = useState(alert?.condition ?? 'above');
  const [isEdited, setIsEdited] = useState(false);
  const {
    control,
    formState: { isSubmitted },
    handleSubmit,
    setValue,
  } = useAppForm({
    defaultValues: { price: initialPrice ? formatPrice(initialPrice, instrument) : '' },
  });
  const { save, reset, isPending, error } = useSaveAlert({
    alert,
    fixedValues: { type: 'price', symbol },
    successMessage: t('alerts.alertSaved'),
    onClose,
  });
  const numberRules = { maxDecimals: digits, referenceValue: initialPrice };
  const parsePrice = (text) => parseNumber(text, numberRules).value?.toNumber();
  const price = parsePrice(useWatch({ control, name: 'price' }));
  const refusal = error ?? (isEdited ? null : initialError);

  function clearRefusal() {
    setIsEdited(true);
    if (error) reset();
  }

  function selectCondition(value) {
    setCondition(value);
    clearRefusal();
  }

  /** The condition follows the side of the bid that the level is on. */
  function changeText(text) {
    setValue('price', text, { shouldValidate: isSubmitted });
    const difference = parsePrice(text) - getBid(symbol);
    if (difference) setCondition(difference > 0 ? 'above' : 'below');
    clearRefusal();
  }

  function changePrice(newPrice) {
    if (newPrice > 0) changeText(formatPrice(newPrice, instrument));
  }

  const stepPrice = (pips) => changePrice((price ?? getBid(symbol)) + pips * Number(pipSize));

  return (
    <>
      <InstrumentSummary instrument={instrument} />
      <SegmentedControl
        options={CONDITIONS.map((value) => ({ value, label: t(`alerts.conditions.${value}`) }))}
        value={condition}
        onChange={selectCondition}
      />
      <View className="gap-1.5">
        <NumberField
          centered
          variant="headline"
          control={control}
          name="price"
          label={t('alerts.level')}
          numberRules={numberRules}
          onChangeText={changeText}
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
        <View className="items-center">
          <ChipGroup>
            {OFFSET_PERCENTS.map((percent) => (
              <Chip
                key={percent}
                numeric
                role="button"
                label={formatPercent(percent, 1)}
                onPress={() => changePrice(getBid(symbol) * (1 + percent / 100))}
              />
            ))}
          </ChipGroup>
        </View>
      </View>
      <View className="gap-2">
        <Button
          icon={alert ? undefined : BellPlus}
          label={alert ? t('common.save') : t('alerts.createAlert')}
          loading={isPending}
          onPress={handleSubmit((values) => save({ condition, price: parsePrice(values.price) }))}
        />
        {alert && <DeleteAlertButton alert={alert} onDeleted={onClose} />}
      </View>
    </>
  );
}
