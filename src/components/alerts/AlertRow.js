import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAlertSwitch } from '../../hooks/alerts/useAlerts';
import { useTheme } from '../../hooks/common/useTheme';
import { formatDate } from '../../i18n/dates';
import { showError } from '../../services/shell/feedback';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DeleteAlertDialog } from './DeleteAlertDialog';

function renderDeleteBackground() {
  return (
    <View className="w-20 items-center justify-center bg-negativeContainer">
      <Icon icon={Trash2} tone="negative" />
    </View>
  );
}

// Swipeable's sides are physical, so a right-to-left layout uses the opposite one.
const SWIPE_TO_LEFT = { renderRightActions: renderDeleteBackground, overshootRight: false };
const SWIPE_TO_RIGHT = { renderLeftActions: renderDeleteBackground, overshootLeft: false };

/** Returns the props and dialog that delete `alert` by a swipe or an accessibility action. */
function useDeletion(alert) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSwiped, setIsSwiped] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    swipeableRef.current?.close();
  }

  return {
    swipeableProps: {
      ref: swipeableRef,
      onSwipeableOpenStartDrag: () => setIsSwiped(true),
      onSwipeableWillOpen: () => setIsConfirming(true),
      onSwipeableClose: () => setIsSwiped(false),
    },
    touchableProps: {
      // The row moves with the finger, so the end of a swipe would also count as a press.
      disabled: isSwiped,
      accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
      onAccessibilityAction: () => setIsConfirming(true),
    },
    dialog: isConfirming && (
      <DeleteAlertDialog alert={alert} onCancel={closeDialog} onDeleted={closeDialog} />
    ),
  };
}

/** The frame of every alert's row. A tap opens `link`; `children` are further lines of text. */
export function AlertRow({
  alert,
  leading,
  title,
  subtitle,
  link,
  onEdit,
  onSwitchError = showError,
  children,
}) {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const switchProps = useAlertSwitch(alert, onSwitchError);
  const { swipeableProps, touchableProps, dialog } = useDeletion(alert);
  const name = `${title}, ${subtitle}`;
  const firedTime = alert.firedAt && formatDate(alert.firedAt, 'dayMonthTime');

  return (
    <View className="-mx-4">
      <Swipeable {...swipeableProps} {...(isRightToLeft ? SWIPE_TO_RIGHT : SWIPE_TO_LEFT)}>
        <View className="flex-row items-center gap-1 bg-card px-4">
          <Touchable
            {...touchableProps}
            onPress={() => router.push(link)}
            className="min-h-[72px] flex-1 flex-row items-center gap-3 py-2.5"
          >
            <View className={alert.active ? 'opacity-100' : 'opacity-50'}>{leading}</View>
            <View className="flex-1 gap-0.5">
              <Text
                weight="semibold"
                numberOfLines={3}
                tone={alert.active ? 'text' : 'textSecondary'}
              >
                {title}
              </Text>
              <Text variant="secondary" tone={alert.active ? 'text' : 'textSecondary'}>
                {subtitle}
              </Text>
              {children}
              {Boolean(alert.note) && (
                <Text variant="caption" tone="textSecondary" numberOfLines={2}>
                  {alert.note}
                </Text>
              )}
              {Boolean(firedTime) && (
                <Text variant="caption" weight="semibold" tone="accentText">
                  {alert.symbol
                    ? t('alerts.firedAt', { time: firedTime })
                    : t('alerts.sentAt', { time: firedTime })}
                </Text>
              )}
            </View>
          </Touchable>
          {onEdit && (
            <IconButton
              plain
              icon={Pencil}
              size={18}
              tone="textSecondary"
              label={t('alerts.editLabel', { name })}
              onPress={onEdit}
            />
          )}
          <Switch label={name} {...switchProps} />
        </View>
      </Swipeable>
      {dialog}
    </View>
  );
}
