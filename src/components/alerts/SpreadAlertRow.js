import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/dates';
import { Text } from '../common/Text';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { AlertRow } from './AlertRow';

export function SpreadAlertRow({ alert }) {
  const { t } = useTranslation();
  const { symbol, event } = alert;
  return (
    <AlertRow
      alert={alert}
      leading={<InstrumentIcon symbol={symbol} />}
      title={symbol}
      subtitle={t('alerts.spread.summary')}
      link={`/event/${event.id}`}
    >
      <Text variant="caption" tone="textSecondary">
        {`${event.title} · ${formatDate(event.time, 'dayMonthTime')}`}
      </Text>
    </AlertRow>
  );
}
