import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { updateAlert } from '../../services/api/alerts';
import { refetchUserResources } from '../../services/cache/queryClient';
import { showError, showSuccess } from '../../services/shell/feedback';
import { useChartStore } from '../../stores/chartStore';
import { useQuoteStore } from '../../stores/quoteStore';
import { calculatePivots } from '../../utils/chart/indicators';
import { useAlerts } from '../alerts/useAlerts';
import { useAction } from '../common/useAction';
import { useSocketEvent } from '../common/useSocket';
import { useCandleHistory } from './useCandles';

function useAlertLevels(symbol) {
  const { t } = useTranslation();
  const { data: alerts = [] } = useAlerts();
  const { mutate } = useAction(({ id, ...values }) => updateAlert(id, values), {
    onSuccess: async () => {
      await refetchUserResources('alerts');
      showSuccess(t('alerts.alertSaved'));
    },
    onError: showError,
  });

  function moveAlert({ id, condition }, price) {
    const bid = useQuoteStore.getState().quotes[symbol]?.bid;
    const side = price < bid ? 'below' : 'above';
    return mutate({ id, price, condition: bid === undefined ? condition : side });
  }

  return alerts
    .filter((alert) => alert.type === 'price' && alert.active && alert.symbol === symbol)
    .map((alert) => ({
      id: alert.id,
      price: alert.price,
      tone: 'accentText',
      name: t('chart.alert'),
      testID: 'alertLevel',
      onMove: (price) => moveAlert(alert, price),
    }));
}

/** The D1 candle before the trading day of `focusTime`, or before the current one. */
function usePreviousDay(symbol, focusTime) {
  const before = focusTime ? new Date(focusTime + 1).toISOString() : null;
  const { data: days, refetch } = useCandleHistory({ symbol, frame: 'D1', before, limit: 2 });
  useSocketEvent('candle', (candle) => {
    const isDay = candle.symbol === symbol && candle.frame === 'D1';
    if (isDay && !before && Date.parse(candle.t) > days?.at(-1)?.time) {
      refetch({ cancelRefetch: false });
    }
  });
  return days?.at(-2);
}

function useDailyLevels(symbol, focusTime) {
  const { t } = useTranslation();
  const { pivots, previousDay } = useChartStore((state) => state.indicators);
  const day = usePreviousDay(symbol, focusTime);
  return useMemo(() => {
    if (!day) return [];
    const createLevel = (name, price, tone) => ({ id: name, name, label: name, price, tone });
    const pivotLevels = Object.entries(calculatePivots(day)).map(([name, price]) =>
      createLevel(name, price, 'seriesOrange'),
    );
    const rangeLevels = [
      createLevel(t('indicators.previousHigh'), day.h, 'seriesBlue'),
      createLevel(t('indicators.previousLow'), day.l, 'seriesBlue'),
    ];
    return [
      ...(pivots.isEnabled ? pivotLevels : []),
      ...(previousDay.isEnabled ? rangeLevels : []),
    ];
  }, [day, pivots, previousDay, t]);
}

/**
 * The chart's price levels, each `{ id, price, tone, name, label?, onMove? }`. `label` is text or
 * an element. A level with `onMove(price)`, which returns a promise, can be dragged.
 */
export function useChartLevels(instrument, focusTime) {
  return [...useDailyLevels(instrument.symbol, focusTime), ...useAlertLevels(instrument.symbol)];
}
