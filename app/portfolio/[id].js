import { useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/common/EmptyState';
import { Screen } from '../../src/components/common/Screen';
import { PortfolioActions } from '../../src/components/portfolios/PortfolioActions';
import { PortfolioGate } from '../../src/components/portfolios/PortfolioGate';
import { PortfolioInstruments } from '../../src/components/portfolios/PortfolioInstruments';
import { usePortfolios } from '../../src/hooks/portfolios/usePortfolios';
import { goBack } from '../../src/services/shell/navigation';

export default function PortfolioScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = usePortfolios();
  const portfolio = query.data?.find((item) => item.id === id);

  return (
    <Screen
      title={portfolio?.name ?? t('portfolios.title')}
      actions={portfolio && <PortfolioActions portfolio={portfolio} />}
    >
      <PortfolioGate query={query}>
        {() =>
          portfolio ? (
            <PortfolioInstruments portfolio={portfolio} />
          ) : (
            <EmptyState
              icon={Briefcase}
              title={t('portfolios.missing')}
              action={{ label: t('common.back'), onPress: goBack }}
            />
          )
        }
      </PortfolioGate>
    </Screen>
  );
}
