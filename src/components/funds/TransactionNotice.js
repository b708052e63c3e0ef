import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';
import { STATUS_TINTS } from './transactionText';

const HOLD_MESSAGE_KEYS = {
  identity: 'funds.identityHold',
  reversed_payment: 'refusals.withdrawals_blocked',
};
const HELP_ACTION = { labelKey: 'help.title', path: '/help' };
const ACTIONS_BY_MESSAGE_KEY = {
  'funds.identityHold': { labelKey: 'verification.title', path: '/verification' },
  'funds.reasons.chargeback': HELP_ACTION,
  'funds.reasons.platform_refused': HELP_ACTION,
};

function getMessageKey({ kind, stage, displayStatus, reason, payoutHold }) {
  if (payoutHold) return HOLD_MESSAGE_KEYS[payoutHold];
  if (displayStatus === 'charged_back') return 'funds.reasons.chargeback';
  if (displayStatus === 'on_hold' && stage !== 'on_hold') return 'funds.paymentCheck';
  if (displayStatus === 'returned' && kind === 'deposit') return 'funds.reasons.returned_to_sender';
  return reason && `funds.reasons.${reason}`;
}

/** Explains why a transaction failed, was reversed or waits, with the reviewer's note. */
export function TransactionNotice({ transaction }) {
  const { t } = useTranslation();
  const messageKey = getMessageKey(transaction);
  if (!messageKey) return null;
  const action = ACTIONS_BY_MESSAGE_KEY[messageKey];
  return (
    <Notice
      tint={STATUS_TINTS[transaction.displayStatus] === 'negative' ? 'negative' : 'accent'}
      message={[t(messageKey), transaction.note].filter(Boolean).join('\n')}
      action={action && { label: t(action.labelKey), onPress: () => router.push(action.path) }}
    />
  );
}
