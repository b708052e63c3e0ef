import { useTranslation } from 'react-i18next';

import { useDayRanges } from '../../hooks/overview/useOverview';
import { formatDate } from '../../i18n/dates';
import { queryClient } from '../../services/cache/queryClient';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { CentralBanks } from './CentralBanks';
import { CurrencyStrength } from './CurrencyStrength';
import { TopMovers } from './TopMovers';

export function Overview({ onSelectCurrency }) {
  const { t } = useTranslation();
  const dayRangeQuery = useDayRanges();
  const tradingDay = dayRangeQuery.data;
  return (
    <ScrollBody className="gap-1 px-4 pt-2" onRefresh={() => queryClient.invalidateQueries()}>
      {tradingDay?.isWeekend && (
        <Notice
          message={t('overview.weekend', {
            date: formatDate(`${tradingDay.tradingDate}T12:00`, 'dayMonth'),
          })}
          className="mb-1"
        />
      )}
      <CurrencyStrength isWeekend={tradingDay?.isWeekend} onSelectCurrency={onSelectCurrency} />
      <TopMovers query={dayRangeQuery} />
      <CentralBanks />
    </ScrollBody>
  );
}
