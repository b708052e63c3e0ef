import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../src/components/common/Screen';
import { StrategyDetail } from '../../../src/components/strategies/StrategyDetail';
import { StrategyGate } from '../../../src/components/strategies/StrategyGate';
import { useStrategy } from '../../../src/hooks/strategies/useStrategies';

export default function StrategyScreen() {
  const { t } = useTranslation();
  const query = useStrategy(useLocalSearchParams().id);
  return (
    <Screen title={t('strategies.detailTitle')}>
      <StrategyGate query={query}>
        {({ strategy, follows }) => (
          <StrategyDetail strategy={strategy} follows={follows} onRefresh={query.refetch} />
        )}
      </StrategyGate>
    </Screen>
  );
}
