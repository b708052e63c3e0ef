import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../common/Text';

const MAX_RISK = 10;
const RISK_LEVELS = [
  { name: 'low', maxRisk: 3, tone: 'positive', className: 'bg-positive' },
  { name: 'medium', maxRisk: 6, tone: 'accentText', className: 'bg-accent' },
  { name: 'high', maxRisk: MAX_RISK, tone: 'negative', className: 'bg-negative' },
];

export function getRiskLevel(risk) {
  return RISK_LEVELS.find(({ maxRisk }) => risk <= maxRisk);
}

export function formatRisk(risk) {
  return `${risk}/${MAX_RISK}`;
}

/** The score from 1 to 10, as a number and as a meter. */
export function RiskScore({ risk }) {
  const { t } = useTranslation();
  const { tone, className } = getRiskLevel(risk);
  return (
    <View className="items-end gap-1">
      <Text variant="caption" weight="semibold" tone={tone}>
        {t('strategies.riskScore', { score: formatRisk(risk) })}
      </Text>
      <View aria-hidden className="flex-row gap-0.5">
        {Array.from({ length: MAX_RISK }, (_, index) => (
          <View
            key={index}
            className={`h-2 w-1 rounded-sm ${index < risk ? className : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  );
}
