import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { useMajorSymbols, useSelectedPortfolio } from '../../hooks/portfolios/usePortfolios';
import { selectMarketsTab } from '../../stores/settingsStore';
import { Button } from '../common/Button';
import { SectionAction } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { MarketStatus } from '../market/MarketStatus';
import { RateStrip } from '../market/RateStrip';
import { TutorialTarget } from '../onboarding/TutorialTarget';
import { PortfolioChips } from '../portfolios/PortfolioChips';

function openMajors() {
  selectMarketsTab('major');
  router.navigate('/markets');
}

/** The rate strip of a portfolio, initially the first, or of the majors when there is none. */
export function DashboardRates() {
  const { t } = useTranslation();
  const majorSymbols = useMajorSymbols();
  const selection = useSelectedPortfolio();
  const { portfolios, portfolio } = selection;
  const symbols = portfolio?.symbols ?? majorSymbols;
  const title = portfolio?.name ?? t('markets.groups.major');
  const openList = portfolio ? () => router.navigate(`/portfolio/${portfolio.id}`) : openMajors;

  return (
    <TutorialTarget name="rates" testID="rateStrip" padding={2}>
      <View className="-mt-1 flex-row items-center gap-2 pe-4">
        {portfolios.length > 1 ? (
          <View className="flex-1">
            <PortfolioChips {...selection} />
          </View>
        ) : (
          <Text
            role="heading"
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_SCALE}
            className="flex-1 ps-4"
          >
            {title}
          </Text>
        )}
        <MarketStatus symbol={symbols[0]} />
        <SectionAction title={title} label={t('common.seeAll')} onPress={openList} />
      </View>
      {portfolio?.symbols.length === 0 ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('portfolios.addInstruments')}
          onPress={openList}
          className="mx-4"
        />
      ) : (
        <RateStrip key={portfolio?.id} symbols={symbols} />
      )}
    </TutorialTarget>
  );
}
