import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOverallStatus } from '../../utils/verification/verification';
import { Text } from '../common/Text';

const BAR_CLASS_NAMES = { approved: 'bg-positive', under_review: 'bg-accent' };

function Step({ name, status }) {
  const { t } = useTranslation();
  const label = t(`verification.steps.${name}`);
  return (
    <View
      accessible
      aria-label={`${label}, ${status === 'approved' ? t('common.done') : t(`verification.statuses.${status}`)}`}
      className="flex-1 gap-1.5"
    >
      <View className={`h-1.5 rounded-full ${BAR_CLASS_NAMES[status] ?? 'bg-border'}`} />
      <Text variant="caption" tone="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function VerificationStepper({ steps }) {
  const { t } = useTranslation();
  const remainingCount = steps.filter(({ status }) => status !== 'approved').length;
  const headlines = {
    approved: t('verification.completeHeadline'),
    under_review: t('verification.reviewHeadline'),
  };
  return (
    <View className="gap-3 pb-1">
      <Text role="heading" aria-live="polite" variant="headline">
        {headlines[getOverallStatus(steps)] ??
          t('verification.stepsHeadline', { count: remainingCount })}
      </Text>
      <View className="flex-row gap-1.5">
        {steps.map((step) => (
          <Step key={step.name} {...step} />
        ))}
      </View>
    </View>
  );
}
