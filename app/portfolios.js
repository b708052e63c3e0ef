import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../src/components/common/IconButton';
import { Screen } from '../src/components/common/Screen';
import { PortfolioGate } from '../src/components/portfolios/PortfolioGate';
import { PortfolioList } from '../src/components/portfolios/PortfolioList';
import { usePortfolios } from '../src/hooks/portfolios/usePortfolios';

export default function PortfoliosScreen() {
  const { t } = useTranslation();
  const query = usePortfolios();
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = query.data?.length > 1;
  const reorderButton = (
    <IconButton
      icon={isReordering ? Check : ArrowUpDown}
      label={isReordering ? t('common.done') : t('portfolios.reorder')}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <Screen title={t('portfolios.title')} actions={canReorder && reorderButton}>
      <PortfolioGate query={query}>
        {(portfolios) => (
          <PortfolioList
            portfolios={portfolios}
            isReordering={canReorder && isReordering}
            onRefresh={query.refetch}
          />
        )}
      </PortfolioGate>
    </Screen>
  );
}
