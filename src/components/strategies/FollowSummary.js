import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { formatAmount } from '../../i18n/numbers';
import { AccountTypePill } from '../account/AccountPills';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const COPY_STATE_TINTS = { starting: 'accent', copying: 'positive', stopping: 'neutral' };

/** A follow whose amount is still reserved, or the reason why the platform stopped it. */
export function FollowSummary({ follow }) {
  const { t } = useTranslation();
  const { copyState, reason, amount, currency, accountType, createdAt, stoppedAt } = follow;

  if (copyState === 'stopped') {
    if (!reason) return null;
    const date = formatDate(stoppedAt, 'full');
    return (
      <Notice
        tint="negative"
        icon={TriangleAlert}
        message={t(`strategies.stopReasons.${reason}`, { date })}
      />
    );
  }
  return (
    <Card className="gap-1 p-4">
      <View className="flex-row items-center gap-2">
        <Text variant="secondary" weight="medium" tone="textSecondary" className="flex-1">
          {t('strategies.yourAmount')}
        </Text>
        <AccountTypePill account={{ type: accountType }} />
        <Pill label={t(`strategies.copyStates.${copyState}`)} tint={COPY_STATE_TINTS[copyState]} />
      </View>
      <View className="items-start">
        <Figure variant="title" value={formatAmount(amount)} unit={currency} />
      </View>
      <Text variant="secondary" tone="textSecondary">
        {t(`strategies.copyMessages.${copyState}`, { date: formatDate(createdAt, 'full') })}
      </Text>
    </Card>
  );
}
