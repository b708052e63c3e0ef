import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { countFreeSeats } from '../../utils/seminars/seminars';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

const LOW_SEAT_COUNT = 10;
const STATUS_TINTS = {
  cancelled: 'negative',
  ended: 'neutral',
  running: 'accent',
  registered: 'positive',
  full: 'negative',
};

/** The seminar's `status`, or its free seats while registration is open. */
export function SeminarPill({ seminar, status }) {
  const { t } = useTranslation();
  if (status !== 'open') {
    return <Pill label={t(`seminars.statuses.${status}`)} tint={STATUS_TINTS[status]} />;
  }
  const count = countFreeSeats(seminar);
  return (
    <Pill
      label={t('seminars.seatsLeft', { count })}
      tint={count <= LOW_SEAT_COUNT ? 'accent' : 'neutral'}
    />
  );
}

/** The start date as a calendar tile, beside `children`. */
export function SeminarHeader({ seminar: { startsAt }, children }) {
  return (
    <View className="flex-row items-start gap-3">
      <View aria-hidden className="min-w-14 items-center rounded-xl bg-accentContainer p-2">
        <Text variant="caption" weight="semibold" tone="accentText">
          {formatDate(startsAt, 'month')}
        </Text>
        <Text numeric variant="headline">
          {new Date(startsAt).getDate()}
        </Text>
      </View>
      <View className="flex-1 gap-1">{children}</View>
    </View>
  );
}
