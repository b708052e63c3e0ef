import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DRAG_THRESHOLD } from '../../hooks/chart/useChartGestures';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { clamp } from '../../utils/common/clamp';
import { formatPrice } from '../../utils/market/prices';
import { PRICE_AXIS_WIDTH } from './Axes';
import { PriceLine } from './PriceLine';

const TARGET_HEIGHT = 44;

/** It stays where it was dropped until `onMove` settles, and then shows `price` again. */
function MovableLevel({ price, onMove, ...props }) {
  const { geometry, instrument } = props;
  const [draggedPrice, setDraggedPrice] = useState(null);
  const y = geometry.getY(price);
  const getDraggedPrice = ({ translationY }) =>
    Number(
      formatPrice(geometry.getPrice(clamp(y + translationY, 1, geometry.height - 1)), instrument),
    );
  const gesture = Gesture.Pan()
    .withTestId('levelDrag')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(playSelectionHaptic)
    .onUpdate((event) => setDraggedPrice(getDraggedPrice(event)))
    .onEnd(async (event, isCompleted) => {
      if (isCompleted) await onMove(getDraggedPrice(event));
      setDraggedPrice(null);
    });

  return (
    <>
      <PriceLine
        {...props}
        price={price}
        {...(draggedPrice !== null && { price: draggedPrice, filled: true, tagShift: 0 })}
      />
      {y >= 0 && y <= geometry.height && (
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={{
              position: 'absolute',
              left: 0,
              top: y - TARGET_HEIGHT / 2,
              width: geometry.width + PRICE_AXIS_WIDTH,
              height: TARGET_HEIGHT,
            }}
          />
        </GestureDetector>
      )}
    </>
  );
}

/** Draws the `levels` that arrangeLevels returns. */
export function Levels({ levels, geometry, instrument }) {
  return levels.map(({ id, tagBox, labelBox, ...level }) => {
    const Level = level.onMove ? MovableLevel : PriceLine;
    return (
      <Level
        key={id}
        {...level}
        tagShift={tagBox?.shift}
        labelShift={labelBox?.shift}
        geometry={geometry}
        instrument={instrument}
      />
    );
  });
}
