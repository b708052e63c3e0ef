import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const DOT_CLASS_NAMES = {
  completed: 'bg-positive',
  failed: 'bg-negative',
  cancelled: 'bg-textSecondary',
};

/** The stages that a transaction has passed, oldest first. */
export function TransactionTimeline({ history }) {
  const { t } = useTranslation();
  return (
    <Card className="px-4 pt-4">
      {history.map(({ stage, createdAt }, index) => {
        const isCurrent = index === history.length - 1;
        return (
          <View key={index} accessible className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={`h-2.5 w-2.5 rounded-full ${isCurrent ? (DOT_CLASS_NAMES[stage] ?? 'bg-accent') : 'bg-border'}`}
              />
              {!isCurrent && <View className="mt-1.5 w-0.5 flex-1 bg-border" />}
            </View>
            <View className="flex-1 pb-4">
              <Text variant="label" weight={isCurrent ? 'semibold' : 'regular'}>
                {t(`funds.stages.${stage}`)}
              </Text>
              <Text variant="caption" tone="textSecondary">
                {formatDate(createdAt, 'fullTime')}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
