import { useTranslation } from 'react-i18next';

import { Screen } from '../src/components/common/Screen';
import { StrategySignInGate } from '../src/components/strategies/StrategyGate';
import { StrategyList } from '../src/components/strategies/StrategyList';

export default function StrategiesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('strategies.title')}>
      <StrategySignInGate>
        <StrategyList />
      </StrategySignInGate>
    </Screen>
  );
}
