import Minus from 'lucide-react-native/icons/minus';
import Rows4 from 'lucide-react-native/icons/rows-4';
import Ruler from 'lucide-react-native/icons/ruler';
import Slash from 'lucide-react-native/icons/slash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { isolateLeftToRight } from '../../i18n/numbers';
import { MAX_DRAWING_COUNT } from '../../utils/chart/drawings';
import { formatPrice } from '../../utils/market/prices';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const KIND_ICONS = { horizontal: Minus, trend: Slash, fibonacci: Rows4, ruler: Ruler };

/** Adds a drawing through `onAdd(kind)`, if given, or selects one of the `editor`'s drawings. */
export function DrawingSheet({ editor, instrument, onAdd, onClose }) {
  const { t } = useTranslation();
  const { drawings } = editor;
  const canAdd = Boolean(onAdd) && drawings.length < MAX_DRAWING_COUNT;
  const describePoints = (points) =>
    isolateLeftToRight(points.map(({ price }) => formatPrice(price, instrument)).join(' → '));

  function closeAfter(action, argument) {
    action(argument);
    onClose();
  }

  return (
    <Sheet visible title={t('drawings.title')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(KIND_ICONS).map(([kind, icon]) => (
          <Touchable
            key={kind}
            label={t(`drawings.kinds.${kind}`)}
            disabled={!canAdd}
            onPress={() => closeAfter(onAdd, kind)}
            className="min-h-14 grow basis-2/5 flex-row items-center gap-3 rounded-xl border border-border bg-inset px-3 py-2"
          >
            <Icon icon={icon} tone={canAdd ? 'accentText' : 'textSecondary'} />
            <Text
              variant="label"
              tone={canAdd ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_CONTROL_SCALE}
              className="flex-1"
            >
              {t(`drawings.kinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <View>
        <Text variant="caption" tone="textSecondary">
          {t('drawings.usage', { used: drawings.length, limit: MAX_DRAWING_COUNT })}
        </Text>
        {drawings.map(({ id, kind, points }) => (
          <ListRow
            key={id}
            testID="drawingRow"
            label={`${t(`drawings.kinds.${kind}`)}, ${describePoints(points)}`}
            leading={<Icon icon={KIND_ICONS[kind]} tone="textSecondary" />}
            title={t(`drawings.kinds.${kind}`)}
            subtitle={describePoints(points)}
            onPress={() => closeAfter(editor.select, id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
