import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { usePortfolios } from '../../hooks/portfolios/usePortfolios';
import { EmptyState } from '../common/EmptyState';
import { PortfolioGate } from './PortfolioGate';

/** Why Markets has no rows for `portfolio`, which is undefined when the user has none. */
export function PortfolioEmptyState({ portfolio, onCreate }) {
  const { t } = useTranslation();
  const emptyState = portfolio
    ? {
        icon: ChartCandlestick,
        title: t('portfolios.noInstruments'),
        action: {
          label: t('portfolios.addInstruments'),
          icon: Plus,
          onPress: () => router.push(`/portfolio/${portfolio.id}`),
        },
      }
    : {
        icon: Briefcase,
        title: t('portfolios.emptyTitle'),
        message: t('portfolios.emptyMessage'),
        action: { label: t('portfolios.new'), icon: Plus, onPress: onCreate },
      };
  return (
    <PortfolioGate query={usePortfolios()}>{() => <EmptyState {...emptyState} />}</PortfolioGate>
  );
}
