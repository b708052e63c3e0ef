import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstrument } from '../../hooks/market/useInstruments';
import { showError } from '../../services/shell/feedback';
import { formatPrice } from '../../utils/market/prices';
import { getChartPath } from '../../utils/market/symbols';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { AlertRow } from './AlertRow';
import { formatAlertPips } from './alertText';
import { LevelDistance } from './LevelDistance';
import { PriceAlertSheet } from './PriceAlertSheet';

const EDITABLE_REFUSALS = ['level_already_passed', 'move_already_reached'];

/** The row of a level alert or a move alert. */
export function PriceAlertRow({ alert }) {
  const { t } = useTranslation();
  const { symbol } = alert;
  // An instrument that has left the catalogue is undefined; its alert can only be deleted.
  const instrument = useInstrument(symbol);
  const [editor, setEditor] = useState(null);

  function describeTrigger() {
    if (alert.type === 'move') {
      const pips = formatAlertPips(alert.pips);
      return t('alerts.move.summary', { pips, minutes: alert.windowMinutes });
    }
    const price = instrument ? formatPrice(alert.price, instrument) : alert.price;
    return t(`alerts.levels.${alert.condition}`, { price });
  }

  function openEditor(initialError) {
    if (instrument) setEditor({ initialError });
    else showError({ reason: 'unknown_symbol', details: { symbol } });
  }

  function handleSwitchError(error) {
    if (EDITABLE_REFUSALS.includes(error.reason)) openEditor(error);
    else showError(error);
  }

  return (
    <>
      <AlertRow
        alert={alert}
        leading={<InstrumentIcon symbol={symbol} />}
        title={symbol}
        subtitle={describeTrigger()}
        link={getChartPath(symbol)}
        onEdit={() => openEditor()}
        onSwitchError={handleSwitchError}
      >
        {alert.type === 'price' && alert.active && instrument && (
          <LevelDistance instrument={instrument} price={alert.price} />
        )}
      </AlertRow>
      <PriceAlertSheet
        instrument={instrument}
        alert={alert}
        initialError={editor?.initialError}
        visible={Boolean(editor && instrument)}
        onClose={() => setEditor(null)}
      />
    </>
  );
}
