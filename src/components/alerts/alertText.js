import { i18n } from '../../i18n';

/** Says when a reminder sends, such as "15 min before, then the figure". */
export function describeTiming({ leadMinutes: minutes, sendsFigure }) {
  if (minutes === null) return i18n.t('alerts.timing.figure');
  return sendsFigure
    ? i18n.t('alerts.timing.leadAndFigure', { minutes })
    : i18n.t('alerts.timing.lead', { minutes });
}
