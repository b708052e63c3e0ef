import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { formatMoney } from '../../i18n/numbers';
import { describeAccount } from '../../utils/account/accounts';
import { ListCard } from '../common/Card';
import { CopyRow } from '../common/CopyRow';
import { DetailRow } from '../common/DetailRow';
import { Figure } from '../common/Figure';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { ScrollBody } from '../common/ScrollBody';
import { PayoutList } from './PayoutList';
import { TransactionActions } from './TransactionActions';
import { TransactionNotice } from './TransactionNotice';
import { describeMethod, formatTransactionAmount, STATUS_TINTS } from './transactionText';
import { TransactionTimeline } from './TransactionTimeline';

const BANK_DETAIL_NAMES = ['reference', 'beneficiary', 'accountNumber', 'bic', 'bankName'];

function BankInstructions({ transaction: { bankDetails, expiresAt } }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice message={t('funds.bankInstructions', { date: formatDate(expiresAt, 'full') })} />
      <ListCard>
        {BANK_DETAIL_NAMES.map((name) => (
          <CopyRow
            key={name}
            label={t(`funds.bankFields.${name}`)}
            value={bankDetails[name]}
            tone={name === 'reference' ? 'accentText' : 'text'}
          />
        ))}
      </ListCard>
    </>
  );
}

export function TransactionDetail({ transaction, onRefresh }) {
  const { t } = useTranslation();
  const { id, kind, displayStatus, currency, payouts, amount, requestedAmount, lastDigits } =
    transaction;
  return (
    <ScrollBody
      onRefresh={onRefresh}
      footer={transaction.isCancellable && <TransactionActions transaction={transaction} />}
    >
      <View testID="transactionSummary" className="items-center gap-2 py-4">
        <Figure value={formatTransactionAmount(transaction)} unit={currency} />
        <Pill label={t(`funds.statuses.${displayStatus}`)} tint={STATUS_TINTS[displayStatus]} />
      </View>
      <TransactionNotice transaction={transaction} />
      {transaction.bankDetails && <BankInstructions transaction={transaction} />}
      {payouts.length > 0 && <PayoutList payouts={payouts} currency={currency} />}
      <ListCard>
        <DetailRow
          numeric
          label={t(kind === 'deposit' ? 'funds.toAccount' : 'funds.fromAccount')}
          value={describeAccount(transaction.account)}
        />
        {amount !== requestedAmount && (
          <DetailRow
            numeric
            label={t('funds.requestedAmount')}
            value={formatMoney(requestedAmount, currency)}
          />
        )}
        {lastDigits && <DetailRow label={t('funds.method')} value={describeMethod(transaction)} />}
        <CopyRow label={t('funds.transactionId')} value={id} />
      </ListCard>
      <TransactionTimeline transaction={transaction} />
    </ScrollBody>
  );
}
