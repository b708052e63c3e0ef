import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstrument } from '../../hooks/market/useInstruments';
import { showError } from '../../services/shell/feedback';
import { formatPrice } from '../../utils/market/prices';
import { getChartPath } from '../../utils/market/symbols';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { AlertRow } from './AlertRow';
import { LevelDistance } from './LevelDistance';
import { PriceAlertSheet } from './PriceAlertSheet';

export function PriceAlertRow({ alert }) {
  const { t } = useTranslation();
  const { symbol } = alert;
  // An instrument that has left the catalogue is undefined; its alert can only be deleted.
  const instrument = useInstrument(symbol);
  const [editor, setEditor] = useState(null);
  const price = instrument ? formatPrice(alert.price, instrument) : alert.price;

  function openEditor(initialError) {
    if (instrument) setEditor({ initialError });
    else showError({ reason: 'unknown_symbol', details: { symbol } });
  }

  function handleSwitchError(error) {
    if (error.reason === 'level_already_passed') openEditor(error);
    else showError(error);
  }

  return (
    <>
      <AlertRow
        alert={alert}
        leading={<InstrumentIcon symbol={symbol} />}
        title={symbol}
        subtitle={t(`alerts.levels.${alert.condition}`, { price })}
        link={getChartPath(symbol)}
        onEdit={() => openEditor()}
        onSwitchError={handleSwitchError}
      >
        {alert.active && instrument && (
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
