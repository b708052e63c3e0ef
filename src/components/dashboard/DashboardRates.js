import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useMajorSymbols, usePortfolios } from '../../hooks/portfolios/usePortfolios';
import { Button } from '../common/Button';
import { SectionHeader } from '../common/SectionHeader';
import { MarketStatus } from '../market/MarketStatus';
import { RateStrip } from '../market/RateStrip';
import { TutorialTarget } from '../onboarding/TutorialTarget';

/** The rate strip of the first portfolio, or of the majors when there is none. */
export function DashboardRates() {
  const { t } = useTranslation();
  const majorSymbols = useMajorSymbols();
  const portfolio = usePortfolios().data?.[0];
  const symbols = portfolio?.symbols ?? majorSymbols;
  const openList = () => router.navigate(portfolio ? `/portfolio/${portfolio.id}` : '/markets');

  return (
    <TutorialTarget name="rates" testID="rateStrip">
      <SectionHeader
        title={portfolio?.name ?? t('markets.groups.major')}
        badge={<MarketStatus symbol={symbols[0]} />}
        action={{ label: t('common.seeAll'), onPress: openList }}
        className="px-4"
      />
      {portfolio?.symbols.length === 0 ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('portfolios.addInstruments')}
          onPress={openList}
          className="mx-4"
        />
      ) : (
        <RateStrip symbols={symbols} />
      )}
    </TutorialTarget>
  );
}
