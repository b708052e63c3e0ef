import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DRAG_THRESHOLD } from '../../hooks/chart/useChartGestures';
import { clamp } from '../../utils/common/clamp';
import { PRICE_AXIS_WIDTH } from './Axes';

const DOUBLING_DISTANCE = 120;
const MIN_SCALE = 0.25;
const MAX_SCALE = 20;

/** The price axis as a control: a drag scales the range through `setScale`; a double tap resets it. */
export const PriceScale = memo(function PriceScale({ left, height, setScale }) {
  const { t } = useTranslation();
  const resetScale = () => setScale(1);
  const dragAxis = (distance) =>
    setScale((scale) => clamp(scale * 2 ** (distance / DOUBLING_DISTANCE), MIN_SCALE, MAX_SCALE));
  const actions = {
    increment: () => dragAxis(-DOUBLING_DISTANCE / 2),
    decrement: () => dragAxis(DOUBLING_DISTANCE / 2),
    activate: resetScale,
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('priceScaleDrag')
      .runOnJS(true)
      .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onChange(({ changeY }) => dragAxis(changeY)),
    Gesture.Tap().withTestId('priceScaleReset').runOnJS(true).numberOfTaps(2).onStart(resetScale),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('chart.priceScale')}
        accessibilityActions={[
          { name: 'increment' },
          { name: 'decrement' },
          { name: 'activate', label: t('chart.resetScale') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]()}
        collapsable={false}
        style={{ position: 'absolute', left, top: 0, width: PRICE_AXIS_WIDTH, height }}
      />
    </GestureDetector>
  );
});
