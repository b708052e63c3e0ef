import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TutorialTarget } from '../onboarding/TutorialTarget';

/** The icon of each tab's route, in the order of the tabs. */
export const TAB_ICONS = {
  index: House,
  markets: ChartCandlestick,
  calendar: CalendarDays,
  news: Newspaper,
  account: CircleUser,
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function openTab(route) {
    // A focused list listens to `tabPress` and scrolls to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accentText' : 'textSecondary';
        return (
          <TutorialTarget key={route.key} name={`tab:${route.name}`} padding={0} className="flex-1">
            <Touchable
              role="tab"
              label={t(`tabs.${route.name}`)}
              aria-selected={isSelected}
              onPress={() => openTab(route)}
              className="min-h-14 grow items-center justify-center gap-1 px-0.5 pb-1 pt-2"
            >
              <Icon icon={TAB_ICONS[route.name]} size={22} tone={tone} />
              <Text
                variant="micro"
                weight="semibold"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_SCALE}
              >
                {t(`tabs.${route.name}`)}
              </Text>
            </Touchable>
          </TutorialTarget>
        );
      })}
    </View>
  );
}
