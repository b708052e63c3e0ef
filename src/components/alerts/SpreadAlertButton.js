import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useAlertToggle, useSpreadAlert } from '../../hooks/alerts/useAlerts';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Sets or removes the alert for when the spread of `symbol` is normal again after `event`. */
export function SpreadAlertButton({ event, symbol }) {
  const { t } = useTranslation();
  const alert = useSpreadAlert(event.id, symbol);
  const { isOn, toggleAlert } = useAlertToggle(alert, (values) =>
    t('alerts.spread.saved', { symbol: values.symbol }),
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={`${t('alerts.spread.tellMe')}, ${symbol}, ${t('alerts.spread.summary')}`}
      onPress={() => toggleAlert({ type: 'spread', eventId: event.id, symbol })}
      className="-my-1 min-h-11 min-w-11 max-w-[40%] flex-row items-center justify-end gap-1"
    >
      {isOn && <Icon icon={BellRing} size={16} tone="accentText" />}
      <Text variant="secondary" weight="semibold" tone="accentText" className="shrink">
        {isOn ? t('alerts.spread.isSet') : t('alerts.spread.tellMe')}
      </Text>
    </Touchable>
  );
}
