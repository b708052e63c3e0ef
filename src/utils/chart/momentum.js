/** The share of its velocity that a scroll keeps each millisecond, as on iOS. */
const DECELERATION_RATE = 0.997;
const MIN_VELOCITY = 0.02;

/**
 * Continues a released drag on the UI thread. `onMove(distance)` is called on each frame and
 * returns whether to continue; `onRest` is called when the drag has slowed down.
 */
export function runMomentum(pointsPerSecond, onMove, onRest) {
  'worklet';
  let velocity = pointsPerSecond / 1000;
  let previousTime = Date.now();

  function advanceFrame() {
    const now = Date.now();
    const nextVelocity = velocity * DECELERATION_RATE ** (now - previousTime);
    if (!onMove((nextVelocity - velocity) / Math.log(DECELERATION_RATE))) return;
    velocity = nextVelocity;
    previousTime = now;
    if (Math.abs(velocity) < MIN_VELOCITY) onRest();
    else requestAnimationFrame(advanceFrame);
  }

  requestAnimationFrame(advanceFrame);
}
