import { i18n } from '../../i18n';
import { formatAmount } from '../../i18n/numbers';

export const isReminder = ({ type }) => type === 'event' || type === 'portfolio';

export function formatAlertPips(pips) {
  return formatAmount(String(pips), { decimals: Number.isInteger(pips) ? 0 : 1 });
}

/** Returns the text of a reminder's timing, such as "15 min before, then the figure". */
export function describeTiming({ leadMinutes: minutes, sendsFigure }) {
  if (minutes === null) return i18n.t('alerts.timing.figure');
  return sendsFigure
    ? i18n.t('alerts.timing.leadAndFigure', { minutes })
    : i18n.t('alerts.timing.lead', { minutes });
}
