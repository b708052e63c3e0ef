import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSaveAlert } from '../../hooks/alerts/useAlerts';
import { useAppForm } from '../../hooks/common/useAppForm';
import { getErrorMessage } from '../../i18n/errors';
import { useQuoteStore } from '../../stores/quoteStore';
import { getPipStep } from '../../utils/alerts/pipPresets';
import { Chip, ChipGroup } from '../common/Chip';
import { ChoiceField } from '../common/ChoiceField';
import { NumberField } from '../common/NumberField';
import { AlertFormActions, getNoteChange, InstrumentSummary, NoteField } from './AlertFormParts';
import { formatAlertPips } from './alertText';

const WINDOW_MINUTES = [1, 5, 15, 60];
const DEFAULT_WINDOW_MINUTES = 5;
const PIPS_RULES = { min: 1, max: 1_000_000, maxDecimals: 1 };
const FALLBACK_PIP_STEP = 10;
const STEP_MULTIPLES = [1, 2, 5, 10];

/** Creates a move alert, or edits `alert`. `initialError` is the refusal that opened the form. */
export function MoveAlertForm({ instrument, alert, initialError, onClose }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const pipStep = useQuoteStore(({ quotes }) =>
    quotes[symbol] ? getPipStep(quotes[symbol].bid, instrument) : FALLBACK_PIP_STEP,
  );
  const form = useAppForm({
    numberRules: { pips: PIPS_RULES },
    defaultValues: {
      pips: String(alert?.pips ?? 2 * pipStep),
      windowMinutes: alert?.windowMinutes ?? DEFAULT_WINDOW_MINUTES,
      note: alert?.note ?? '',
    },
  });
  const action = useSaveAlert({
    alert,
    fixedValues: { type: 'move', symbol },
    successMessage: t('alerts.move.saved'),
    onClose,
  });

  const pips = form.numbers?.pips.toNumber();
  const { windowMinutes } = form.values;
  const refusal = [
    { error: action.error, values: action.variables },
    { error: initialError, values: alert },
  ].find(
    ({ error, values }) => error && values.pips === pips && values.windowMinutes === windowMinutes,
  )?.error;
  const submitForm = form.handleSubmit(() =>
    action.submitAlert({ pips, windowMinutes, ...getNoteChange(form.values, alert) }),
  );

  return (
    <>
      <InstrumentSummary instrument={instrument} />
      <View className="gap-1">
        <NumberField
          centered
          variant="headline"
          {...form.getFieldProps('pips')}
          label={t('alerts.move.pips')}
          error={refusal && getErrorMessage(refusal)}
        />
        <ChipGroup>
          {STEP_MULTIPLES.map((multiple) => multiple * pipStep).map((preset) => (
            <Chip
              key={preset}
              numeric
              label={formatAlertPips(preset)}
              selected={preset === pips}
              onPress={() => form.setValue('pips', String(preset))}
            />
          ))}
        </ChipGroup>
      </View>
      <ChoiceField
        {...form.getFieldProps('windowMinutes')}
        label={t('alerts.move.window')}
        hint={t('alerts.move.hint')}
        options={WINDOW_MINUTES.map((minutes) => ({
          value: minutes,
          label: t('alerts.minutes', { minutes }),
        }))}
      />
      <NoteField form={form} />
      <AlertFormActions action={action} alert={alert} onSubmit={submitForm} onClose={onClose} />
    </>
  );
}
