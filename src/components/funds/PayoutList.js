import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { describeMethod } from './transactionText';

const METHOD_ICONS = { card: CreditCard, bank: Landmark };

/** The parts of a withdrawal, planned or made. */
export function PayoutList({ payouts, currency }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {payouts.map((payout, index) => (
        <ListRow
          key={index}
          icon={METHOD_ICONS[payout.method]}
          title={describeMethod(payout)}
          subtitle={[
            payout.accountHolder,
            payout.status && t(`funds.payoutStatuses.${payout.status}`),
            payout.reference,
          ]
            .filter(Boolean)
            .join(' · ')}
          value={isolateLeftToRight(formatMoney(payout.amount, currency))}
        />
      ))}
    </ListCard>
  );
}
