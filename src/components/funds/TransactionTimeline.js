import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const DOT_CLASS_NAMES = {
  completed: 'bg-positive',
  failed: 'bg-negative',
  charged_back: 'bg-negative',
  cancelled: 'bg-textSecondary',
  returned: 'bg-textSecondary',
};
const STATUSES_WITHOUT_STAGE = ['charged_back', 'on_hold', 'returned'];

/** Lists the transaction's stages, oldest first, then a status that supersedes the last one. */
export function TransactionTimeline({ transaction }) {
  const { t } = useTranslation();
  const { history, displayStatus } = transaction;
  const steps = history.map(({ stage, createdAt }) => ({
    name: stage,
    label: t(`funds.stages.${stage}`),
    createdAt,
  }));
  if (STATUSES_WITHOUT_STAGE.includes(displayStatus) && transaction.stage !== displayStatus)
    steps.push({ name: displayStatus, label: t(`funds.statuses.${displayStatus}`) });
  return (
    <Card className="px-4 pt-4">
      {steps.map(({ name, label, createdAt }, index) => {
        const isCurrent = index === steps.length - 1;
        return (
          <View key={index} accessible className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={`h-2.5 w-2.5 rounded-full ${isCurrent ? (DOT_CLASS_NAMES[name] ?? 'bg-accent') : 'bg-border'}`}
              />
              {!isCurrent && <View className="mt-1.5 w-0.5 flex-1 bg-border" />}
            </View>
            <View className="flex-1 pb-4">
              <Text variant="label" weight={isCurrent ? 'semibold' : 'regular'}>
                {label}
              </Text>
              {createdAt && (
                <Text variant="caption" tone="textSecondary">
                  {formatDate(createdAt, 'fullTime')}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
