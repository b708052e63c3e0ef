import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/dates';
import { getChangeTone } from '../../utils/market/prices';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { BarChart } from './BarChart';

export const COMPARISON_ICONS = { above: ArrowUp, below: ArrowDown };

/** The move of each of `reactions` after `minutes`, marked as above or below its forecast. */
export function MoveBars({ reactions, minutes }) {
  const { t } = useTranslation();
  const measured = reactions.filter(({ movePips }) => movePips[minutes] !== null).reverse();
  if (measured.length < 2) return null;
  const caption = t('reactions.barsLegend', { minutes });
  const bars = measured.map(({ eventId, time, movePips, surprise }) => {
    const icon = COMPARISON_ICONS[surprise?.comparison];
    return {
      key: eventId,
      label: formatDate(time, 'dayMonth'),
      value: movePips[minutes],
      tone: getChangeTone(movePips[minutes]),
      mark: icon ? <Icon icon={icon} size={13} /> : null,
    };
  });
  return (
    <>
      <BarChart bars={bars} label={caption} />
      <Text aria-hidden variant="caption" tone="textSecondary">
        {caption}
      </Text>
    </>
  );
}
