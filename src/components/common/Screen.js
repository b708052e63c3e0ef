import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { goBack } from '../../services/shell/navigation';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

/** A longer title may not fit on one line beside a header's actions. */
const MAX_SHORT_TITLE_LENGTH = 14;
const WRAPPED_TITLE_PROPS = { variant: 'body', weight: 'bold', numberOfLines: 3 };

/**
 * The frame of every screen: safe area, header and offline banner. A `tab` screen has a large
 * title and no back button. `leading` precedes the title and `subtitle`; `actions` end the header.
 * A `heading` element replaces the title. With `wrapsTitle`, a long title wraps instead of shrinking.
 */
export function Screen({
  title,
  subtitle,
  tab = false,
  wrapsTitle = false,
  leading,
  heading,
  actions,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const titleProps =
    wrapsTitle && title.length > MAX_SHORT_TITLE_LENGTH
      ? WRAPPED_TITLE_PROPS
      : { variant: tab ? 'title' : 'heading', numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }}
    >
      <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
        {!tab && (
          <IconButton
            plain
            directional
            icon={ChevronLeft}
            size={24}
            label={t('common.back')}
            onPress={goBack}
            className="-me-2 -ms-3"
          />
        )}
        {leading}
        {heading ?? (
          <View className="flex-1">
            <Text role="heading" {...titleProps} maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text
                variant="caption"
                tone="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </View>
        )}
        {actions}
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}
