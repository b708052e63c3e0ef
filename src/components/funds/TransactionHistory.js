import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTransactions } from '../../hooks/funds/useTransactions';
import { formatDate } from '../../i18n/dates';
import { Card, ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { NextPageFooter } from '../common/NextPageFooter';
import { TINTS } from '../common/Pill';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { formatTransactionAmount, getTransactionTitle, STATUS_TINTS } from './transactionText';

const KIND_ICONS = { deposit: ArrowDownToLine, withdrawal: ArrowUpFromLine };

function TransactionRow({ transaction }) {
  const { t } = useTranslation();
  const { id, kind, displayStatus, createdAt } = transaction;
  const icon = (
    <View className="my-1 h-10 w-10 items-center justify-center rounded-xl bg-neutralContainer">
      <Icon icon={KIND_ICONS[kind]} size={18} />
    </View>
  );
  const amountAndStatus = (
    <View className="items-end">
      <Text numeric variant="label" weight="bold">
        {formatTransactionAmount(transaction)}
      </Text>
      <Text variant="caption" weight="semibold" tone={TINTS[STATUS_TINTS[displayStatus]].tone}>
        {t(`funds.statuses.${displayStatus}`)}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={icon}
      title={getTransactionTitle(transaction)}
      subtitle={formatDate(createdAt, 'dayMonthTime')}
      trailing={amountAndStatus}
      trailingIcon={null}
      onPress={() => router.push(`/transaction/${id}`)}
    />
  );
}

export function TransactionHistory({ accountId }) {
  const { t } = useTranslation();
  const query = useTransactions(accountId);

  function renderTransactions(transactions) {
    if (transactions.length === 0) {
      return (
        <Card>
          <EmptyState compact icon={ReceiptText} title={t('funds.noHistory')} />
        </Card>
      );
    }
    return (
      <>
        <ListCard>
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </ListCard>
        <NextPageFooter query={query} />
      </>
    );
  }

  return (
    <View>
      <SectionHeader title={t('funds.history')} />
      <QueryBoundary
        compact
        query={query}
        errorTitle={t('funds.historyError')}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {renderTransactions}
      </QueryBoundary>
    </View>
  );
}
