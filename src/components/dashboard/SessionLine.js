import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { useNow } from '../../hooks/common/useClock';
import { useTradingSessions } from '../../hooks/overview/useOverview';
import { getSessionStatus } from '../../utils/overview/tradingSessions';
import { Text } from '../common/Text';

const MAX_MINUTES_SHOWN = 90;

function describeSessions({ openCentres, next }, t) {
  const getName = (centre) => t(`tradingSessions.centres.${centre}`);
  const [first, second] = openCentres.map(getName);
  if (second) return t('tradingSessions.bothOpen', { first, second });

  const openText = first
    ? t('tradingSessions.open', { centre: first })
    : t('tradingSessions.closed');
  if (!next) return openText;
  const [centre, minutes] = [getName(next.centre), next.minutes];
  const nextText =
    minutes <= MAX_MINUTES_SHOWN
      ? t('tradingSessions.inMinutes', { centre, minutes })
      : t('tradingSessions.inHours', { centre, hours: Math.round(minutes / 60) });
  return `${openText} · ${nextText}`;
}

/** The open trading sessions and the next one. Without a schedule it renders nothing. */
export function SessionLine() {
  const { t } = useTranslation();
  const status = getSessionStatus(useTradingSessions().data?.items ?? [], useNow());
  const isOpen = status.openCentres.length > 0;
  if (!isOpen && !status.next) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${isOpen ? 'bg-positive' : 'bg-textSecondary'}`} />
      <Text
        variant="micro"
        weight="regular"
        tone="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
        className="shrink"
      >
        {describeSessions(status, t)}
      </Text>
    </View>
  );
}
