/** Moves the tags and labels of nearby price levels apart, so that none covers another. */
import { clamp } from '../common/clamp';

export const TAG_HEIGHT = 20;

const sumHeights = (boxes) => boxes.reduce((sum, { height }) => sum + height, 0);

/** Joins `boxes` edge to edge: around the pinned one, else as near as possible to their levels. */
function createStack(boxes, minY, maxY) {
  const height = sumHeights(boxes);
  const offsets = boxes.map((_, index) => sumHeights(boxes.slice(0, index)));
  const tops = boxes.map(
    (box, index) => clamp(box.y - TAG_HEIGHT / 2, minY, maxY - box.height) - offsets[index],
  );
  const meanTop = tops.reduce((sum, top) => sum + top) / tops.length;
  const top = tops[boxes.findIndex(({ pinned }) => pinned)] ?? clamp(meanTop, minY, maxY - height);
  return { boxes, offsets, top, bottom: top + height };
}

/** Returns `{ top, bottom, shift }` by id, for those of `boxes` that fit from `minY` to `maxY`. */
function arrangeBoxes(boxes, minY, maxY) {
  const stacks = [];
  for (const box of [...boxes].sort((first, second) => first.y - second.y)) {
    let stack = createStack([box], minY, maxY);
    while (stacks.at(-1)?.bottom > stack.top) {
      stack = createStack([...stacks.pop().boxes, ...stack.boxes], minY, maxY);
    }
    stacks.push(stack);
  }
  const entries = stacks.flatMap((stack) =>
    stack.boxes.map(({ id, y, height }, index) => {
      const top = stack.top + stack.offsets[index];
      return [id, { top, bottom: top + height, shift: top + TAG_HEIGHT / 2 - y }];
    }),
  );
  return new Map(entries.filter(([, { top, bottom }]) => top >= minY && bottom <= maxY));
}

/**
 * Adds a `tagBox` and a `labelBox` to each of `levels` that has room for them; `shift` is a box's
 * distance from its line. A `pinned` level's tag stays on its line, or at the edge of the plot.
 */
export function arrangeLevels(levels, { getY, height: plotHeight }, legendHeight = 0) {
  const maxY = Math.floor(plotHeight);
  const boxes = levels
    .filter(({ price, pinned }) => pinned || (getY(price) >= 0 && getY(price) <= plotHeight))
    .map(({ id, price, pinned, label, tagHeight = TAG_HEIGHT }) => {
      const y = Math.round(clamp(getY(price), 0, plotHeight));
      return { id, y, pinned, label, height: tagHeight };
    });
  const labelledBoxes = boxes.filter(({ label, y }) => label && y >= legendHeight + TAG_HEIGHT / 2);
  const tagBoxes = arrangeBoxes(boxes, 0, maxY);
  const labelBoxes = arrangeBoxes(labelledBoxes, legendHeight, maxY);
  return levels.map((level) => ({
    ...level,
    tagBox: tagBoxes.get(level.id),
    labelBox: labelBoxes.get(level.id),
  }));
}
