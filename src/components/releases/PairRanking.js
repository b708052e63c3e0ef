import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDecimal } from '../../i18n/numbers';
import { NO_VALUE } from '../../utils/market/prices';
import { DEFAULT_WINDOW_MINUTES, rankPairs } from '../../utils/releases/releases';
import { Button } from '../common/Button';
import { QueryBoundary } from '../common/QueryBoundary';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { PairHeadings, PairRow } from './PairRow';
import { WindowControl } from './WindowControl';

const COLLAPSED_ROW_COUNT = 5;

const formatRounded = (pips) => formatDecimal(pips, pips < 10 ? 1 : 0);

/** `format` returns nothing for a pair that lacks the figure. */
const COLUMNS = [
  {
    name: 'move',
    className: 'w-[15%]',
    textProps: { numeric: true, weight: 'bold' },
    format: ({ movePips }) => formatRounded(movePips),
  },
  {
    name: 'spread',
    className: 'w-[16%]',
    textProps: { numeric: true },
    format: ({ spreadPips }) => spreadPips !== null && formatRounded(spreadPips),
  },
  {
    name: 'ratio',
    className: 'w-[15%]',
    textProps: { numeric: true, weight: 'bold', tone: 'accentText' },
    format: ({ ratio }) => ratio !== null && `${formatRounded(ratio)}×`,
  },
  {
    name: 'continued',
    className: 'w-[21%]',
    format: ({ continuation }, t) =>
      continuation &&
      t('reactions.share', { matchCount: continuation.count, total: continuation.sampleSize }),
  },
];

function RankingTable({ event, rows, minutes }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const count = Math.max(...rows.map(({ sampleSize }) => sampleSize));
  const spreadCount = Math.max(...rows.map(({ spreadSampleSize }) => spreadSampleSize));
  const columns = COLUMNS.filter(({ format }) => rows.some((row) => format(row, t))).map(
    (column) => ({ ...column, label: t(`reactions.columns.${column.name}`) }),
  );
  const notes = [
    spreadCount > 0 && t('reactions.ratioNote', { total: spreadCount }),
    rows[0].continuation && t('reactions.continuedNote'),
    t('reactions.disclaimer'),
  ];
  const openPair = (symbol) =>
    router.push({ pathname: '/event/pair', params: { id: event.id, symbol, minutes } });

  return (
    <View>
      <PairHeadings title={t('reactions.tableTitle', { total: count })} columns={columns} />
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row, index) => (
        <PairRow
          key={row.symbol}
          testID="pairRank"
          symbol={row.symbol}
          detail={row.sampleSize < count && t('reactions.sampleSize', { count: row.sampleSize })}
          label={[
            row.symbol,
            ...columns.map(({ label, format }) => `${label} ${format(row, t) || NO_VALUE}`),
          ].join(', ')}
          isHighlighted={index === 0 && row.ratio !== null}
          onPress={() => openPair(row.symbol)}
        >
          {columns.map(({ name, className, textProps, format }) => (
            <Text
              key={name}
              adjustsFontSizeToFit
              variant="label"
              weight="regular"
              align="end"
              numberOfLines={1}
              className={className}
              {...textProps}
            >
              {format(row, t) || NO_VALUE}
            </Text>
          ))}
        </PairRow>
      ))}
      {!isExpanded && rows.length > COLLAPSED_ROW_COUNT && (
        <Button variant="plain" label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
      <Text variant="caption" tone="textSecondary" className="pt-1">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

/** The pairs of the event's currency by typical move ÷ peak spread. `query` has their summaries. */
export function PairRanking({ event, query }) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(DEFAULT_WINDOW_MINUTES);

  function renderTable(summaries) {
    const rows = rankPairs(summaries, minutes);
    if (rows.length > 0) return <RankingTable event={event} rows={rows} minutes={minutes} />;
    return (
      <Text variant="secondary" tone="textSecondary">
        {t('reactions.noPrices')}
      </Text>
    );
  }

  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text role="heading" variant="section" className="flex-1">
          {t('reactions.pairsTitle')}
        </Text>
        {query.data?.length > 0 && <WindowControl value={minutes} onChange={setMinutes} />}
      </View>
      <QueryBoundary
        inline
        query={query}
        errorTitle={t('reactions.loadError')}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {renderTable}
      </QueryBoundary>
    </View>
  );
}
