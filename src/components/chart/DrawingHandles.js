import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDate } from '../../i18n/dates';
import { projectPoint, shiftPoint, snapPoint } from '../../utils/chart/drawings';
import { clamp } from '../../utils/common/clamp';
import { formatPrice } from '../../utils/market/prices';
import { Anchor } from './Anchor';

const TARGET_WIDTH = 44;
const RING_RADIUS = 6;
/** The grip hangs this far below its point, so that the finger does not cover the point. */
const GRIP_DISTANCE = 48;

/** `savedPoint` is where a drag starts, and `point` is where it has got to. */
function Handle({ label, savedPoint, point, isLevel, geometry, instrument, onDrag, onDrop }) {
  const { t } = useTranslation();
  const { width, height, originIndex } = geometry;
  // A horizontal line has no end, so its handle stays on the plot.
  const limits = isLevel ? { minX: TARGET_WIDTH, maxX: width - TARGET_WIDTH } : {};
  const start = projectPoint(savedPoint, geometry);
  const startX = isLevel ? clamp(start.x, limits.minX, limits.maxX) : start.x;
  const getDraggedPoint = ({ translationX, translationY }) =>
    snapPoint(
      { x: clamp(startX + translationX, 0, width), y: clamp(start.y + translationY, 0, height) },
      geometry,
    );
  const gesture = Gesture.Pan()
    .withTestId(`handle:${label}`)
    .runOnJS(true)
    .minDistance(1)
    .onUpdate((event) => onDrag(getDraggedPoint(event)))
    .onEnd((event, isCompleted) => onDrop(isCompleted ? getDraggedPoint(event) : null));
  const addPips = (pips) => ({ ...point, price: point.price + pips * Number(instrument.pipSize) });
  const actions = {
    increment: () => addPips(1),
    decrement: () => addPips(-1),
    earlier: () => shiftPoint(point, -1, geometry),
    later: () => shiftPoint(point, 1, geometry),
  };
  const timeActions = ['earlier', 'later'].map((name) => ({ name, label: t(`drawings.${name}`) }));
  const price = formatPrice(point.price, instrument);

  return (
    <Anchor
      {...limits}
      pointerEvents="box-none"
      offset={projectPoint(point, geometry).index - originIndex}
      price={point.price}
      style={{ left: -TARGET_WIDTH / 2, top: -RING_RADIUS }}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={isLevel ? price : `${price}, ${formatDate(point.time, 'weekdayTime')}`}
          accessibilityActions={[
            { name: 'increment' },
            { name: 'decrement' },
            ...(isLevel ? [] : timeActions),
          ]}
          onAccessibilityAction={({ nativeEvent }) => onDrop(actions[nativeEvent.actionName]())}
          collapsable={false}
          className="items-center"
          style={{ width: TARGET_WIDTH, height: RING_RADIUS + GRIP_DISTANCE + TARGET_WIDTH / 2 }}
        >
          <View className="h-3 w-3 rounded-full border-2 border-text bg-background" />
          <View className="h-[30px] w-px bg-accent" />
          <View className="h-6 w-6 rounded-full border-2 border-background bg-accent" />
        </View>
      </GestureDetector>
    </Anchor>
  );
}

/** The handles of `drawing`. A drag reports each `draft` through `onDraft`, and null at its end. */
export function DrawingHandles({ drawing, draft, onDraft, onSave, ...props }) {
  const { t } = useTranslation();
  const name = t(`drawings.kinds.${drawing.kind}`);
  return drawing.points.map((savedPoint, index) => {
    const movePoint = (point) => ({
      ...drawing,
      points: drawing.points.map((other) => (other === savedPoint ? point : other)),
    });
    return (
      <Handle
        key={index}
        {...props}
        label={t('drawings.handle', { name, number: index + 1 })}
        isLevel={drawing.kind === 'horizontal'}
        savedPoint={savedPoint}
        point={(draft ?? drawing).points[index]}
        onDrag={(point) => onDraft(movePoint(point))}
        onDrop={(point) => {
          if (point) onSave(movePoint(point));
          onDraft(null);
        }}
      />
    );
  });
}
