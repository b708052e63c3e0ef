import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useExposedAccounts, useExposure } from '../../hooks/positions/usePositions';
import { isolateLeftToRight } from '../../i18n/numbers';
import { formatResult } from '../../i18n/positions';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The typical result of the first account with positions, as the last row of a release's card. */
export function ExposureLine({ event }) {
  const { t } = useTranslation();
  const [account] = useExposedAccounts(event);
  const exposure = useExposure(account, event).data;
  if (!exposure?.typical) return null;

  const amount = `±${formatResult(exposure.typical.amount, exposure.currency)}`;
  const parts = [
    account.type === 'demo' && t('accounts.types.demo'),
    t('exposure.positionCount', { count: exposure.positions.length }),
    t('exposure.typically', { amount: isolateLeftToRight(amount) }),
  ];
  return (
    <View className="mt-1 flex-row items-center gap-2 border-t border-border pt-1.5">
      <Icon icon={TriangleAlert} size={16} tone="accentText" />
      <Text variant="secondary" className="flex-1">
        {parts.filter(Boolean).join(' · ')}
      </Text>
      <Icon icon={ChevronRight} size={16} tone="textSecondary" directional />
    </View>
  );
}
