import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT, MAX_CONTROL_SCALE } from '../../constants/typography';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useRowLayout } from './MarketRow';

const SORT_ICONS = { none: ArrowUpDown, descending: ArrowDown, ascending: ArrowUp };

function ColumnTitle({ title, tone = 'textSecondary' }) {
  return (
    <Text
      variant="micro"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      className="shrink"
    >
      {title}
    </Text>
  );
}

/** The titles of MarketRow's two lines. Those of the first column sort the list. */
export function ColumnTitles({ order, nextOrder, setOrder }) {
  const { t } = useTranslation();
  const { priceColumnsWidth } = useRowLayout();
  const sortTone = order === 'none' ? 'textSecondary' : 'accentText';
  return (
    <View className="mx-4 flex-row items-center border-b border-border pe-8">
      <Touchable
        label={t(`markets.sort.${nextOrder}`)}
        onPress={() => setOrder(nextOrder)}
        className="min-h-11 flex-1 justify-center"
      >
        <ColumnTitle title={t('markets.instrument')} />
        <View className="flex-row items-center gap-1">
          <ColumnTitle title={t('markets.changeTitle')} tone={sortTone} />
          <Icon icon={SORT_ICONS[order]} size={13} tone="accentText" />
        </View>
      </Touchable>
      <View aria-hidden style={{ width: priceColumnsWidth }}>
        <View className="flex-row justify-around">
          <ColumnTitle title={t('markets.bid')} />
          <ColumnTitle title={t('markets.ask')} />
        </View>
        <View className="flex-row justify-between gap-1 px-1" style={LEFT_TO_RIGHT}>
          <ColumnTitle title={t('markets.low')} />
          <ColumnTitle title={t('markets.spreadTitle')} />
          <ColumnTitle title={t('markets.high')} />
        </View>
      </View>
    </View>
  );
}
