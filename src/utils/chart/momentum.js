/** The share of its velocity that a scroll keeps each millisecond, as on iOS. */
const DECELERATION_RATE = 0.997;
const MIN_VELOCITY = 0.02;

/** Continues a released drag: calls `onMove(distance)` on each frame until it has slowed down. */
export function createMomentum(onMove) {
  let frameId;

  function scheduleFrame(velocity, startTime) {
    if (Math.abs(velocity) < MIN_VELOCITY) return;
    frameId = requestAnimationFrame(() => {
      const now = Date.now();
      const nextVelocity = velocity * DECELERATION_RATE ** (now - startTime);
      onMove((nextVelocity - velocity) / Math.log(DECELERATION_RATE));
      scheduleFrame(nextVelocity, now);
    });
  }

  return {
    start: (pointsPerSecond) => scheduleFrame(pointsPerSecond / 1000, Date.now()),
    stop: () => cancelAnimationFrame(frameId),
  };
}
