import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useExposedAccounts,
  useExposure,
  useIsReadingOld,
} from '../../hooks/positions/usePositions';
import { formatDate } from '../../i18n/dates';
import { formatAmount, formatDecimal, isolateLeftToRight } from '../../i18n/numbers';
import { formatResult, formatTrade } from '../../i18n/positions';
import { formatLogin } from '../../utils/account/accounts';
import { ExpandableList } from '../common/ExpandableList';
import { Icon } from '../common/Icon';
import { QueryBoundary } from '../common/QueryBoundary';
import { ListSkeleton } from '../common/Skeleton';
import { Statistic } from '../common/Statistic';
import { Text } from '../common/Text';

const MAX_STOP_COUNT = 10;
/** Each card polls the server. */
const ACCOUNT_PAGE_SIZE = 2;

const listSymbols = (positions) =>
  isolateLeftToRight([...new Set(positions.map(({ symbol }) => symbol))].join(', '));

function Result({ label, text, equityPct, tone }) {
  const { t } = useTranslation();
  return (
    <View>
      <Statistic label={label} value={text} tone={tone} />
      {equityPct !== null && (
        <Text variant="caption" tone="textSecondary">
          {t('exposure.ofEquity', {
            percent: isolateLeftToRight(`${formatDecimal(Math.abs(equityPct), 1)}%`),
          })}
        </Text>
      )}
    </View>
  );
}

function Results({ exposure: { positions, typical, worst, currency, windowMinutes } }) {
  const { t } = useTranslation();
  const isSingle = positions.length === 1;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      <Statistic
        numeric={false}
        label={isSingle ? isolateLeftToRight(positions[0].symbol) : t('exposure.positions')}
        value={isSingle ? formatTrade(positions[0]) : String(positions.length)}
      />
      <Result
        label={t('exposure.typical', { minutes: windowMinutes })}
        text={`±${formatResult(typical.amount, currency)}`}
        equityPct={typical.equityPct}
      />
      <Result
        label={t('exposure.worst')}
        text={formatResult(worst.amount, currency, { signed: true })}
        equityPct={worst.equityPct}
        tone={Number(worst.amount) < 0 ? 'negative' : 'text'}
      />
    </View>
  );
}

function Warning({ message, tone = 'accentText' }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={TriangleAlert} size={16} tone={tone} />
      <Text variant="secondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

function Replay({ exposure }) {
  const { t } = useTranslation();
  const { sampleSize, positions, omittedPositions, stops } = exposure;
  const unprotectedPositions = positions.filter(({ stopLoss }) => !stopLoss);
  const notes = [
    stops.length > MAX_STOP_COUNT &&
      t('exposure.moreStops', { total: stops.length - MAX_STOP_COUNT }),
    omittedPositions.length > 0 &&
      t('exposure.omitted', { symbols: listSymbols(omittedPositions) }),
    sampleSize > 0 && t('exposure.sample', { total: sampleSize }),
  ];
  return (
    <>
      {sampleSize > 0 && <Results exposure={exposure} />}
      {stops.slice(0, MAX_STOP_COUNT).map(({ position, distancePips, reachedCount }) => (
        <Warning
          key={position.id}
          tone={reachedCount > 0 ? 'accentText' : 'textSecondary'}
          message={t('exposure.stop', {
            symbol: isolateLeftToRight(position.symbol),
            pips: formatAmount(distancePips, { decimals: distancePips < 10 ? 1 : 0 }),
            reached: reachedCount,
            total: sampleSize,
          })}
        />
      ))}
      {unprotectedPositions.length > 0 && (
        <Warning message={`${t('positions.noStopLoss')} · ${listSymbols(unprotectedPositions)}`} />
      )}
      <Text variant="caption" tone="textSecondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}

function AccountExposure({ account, event }) {
  const { t } = useTranslation();
  const query = useExposure(account, event);
  const details = [
    t(`accounts.types.${account.type}`),
    isolateLeftToRight(formatLogin(account.login)),
    useIsReadingOld(account) &&
      t('positions.asOf', { time: formatDate(account.readAt, 'dayMonthTime') }),
  ];
  return (
    <View className="gap-2 rounded-2xl border border-accent bg-card px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" weight="semibold">
          {t('exposure.title')}
        </Text>
        <Text variant="secondary" tone="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <QueryBoundary
        inline
        query={query}
        errorTitle={t('positions.loadError')}
        skeleton={<ListSkeleton rowCount={1} />}
      >
        {(exposure) => <Replay exposure={exposure} />}
      </QueryBoundary>
    </View>
  );
}

/** What past releases of `event` would do to today's positions: a card for each account with any. */
export function ExposureCard({ event }) {
  return (
    <ExpandableList
      items={useExposedAccounts(event)}
      pageSize={ACCOUNT_PAGE_SIZE}
      renderItem={(account) => <AccountExposure key={account.id} account={account} event={event} />}
    />
  );
}
