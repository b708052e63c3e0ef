/** Places the markers of the drawn candles. The cost depends on the plot's width only. */
import { FRAME_DURATIONS } from './frames';
import { getIndexAtTime } from './timeScale';

export const MARKER_SPACING = 44;
const NEXT_RELEASE_SPACING_RATIO = 0.9;
const PAGE_CANDLE_COUNT = 250;

/** Markers load in pages of a fixed period, so that panning reuses them. */
export function getPageDuration(frame) {
  return PAGE_CANDLE_COUNT * FRAME_DURATIONS[frame];
}

export function getPageStart(time, frame) {
  return time - (time % getPageDuration(frame));
}

const countItems = ({ eventCount, headlineCount }) => eventCount + headlineCount;

function compareImportance(first, second) {
  return (second.impact ?? 0) - (first.impact ?? 0) || countItems(second) - countItems(first);
}

/**
 * Returns clusters at least MARKER_SPACING apart. Each stays on the candle of its most important
 * marker, and takes in the nearer ones around it. `findMarker(time)` returns a candle's marker.
 */
export function clusterMarkers({ candles }, findMarker) {
  const markers = candles.flatMap(({ time, x, offset }) => {
    const marker = findMarker(time);
    return marker ? [{ ...marker, time, x, offset }] : [];
  });
  const clusters = [];
  for (const { time, x, offset, country, impact } of [...markers].sort(compareImportance)) {
    if (clusters.every((cluster) => Math.abs(cluster.x - x) >= MARKER_SPACING)) {
      const counts = { eventCount: 0, headlineCount: 0 };
      clusters.push({
        time,
        x,
        offset,
        country,
        impact,
        firstTime: time,
        lastTime: time,
        ...counts,
      });
    }
  }
  for (const { time, x, eventCount, headlineCount } of markers) {
    const cluster = clusters.reduce((nearest, other) =>
      Math.abs(other.x - x) < Math.abs(nearest.x - x) ? other : nearest,
    );
    cluster.eventCount += eventCount;
    cluster.headlineCount += headlineCount;
    cluster.firstTime = Math.min(cluster.firstTime, time);
    cluster.lastTime = Math.max(cluster.lastTime, time);
  }
  return clusters.sort((first, second) => first.x - second.x);
}

/**
 * Returns `{ release, offset }` for the upcoming `releases` that fit on the layer. The next one is
 * kept in the margin after the last candle, however far off it is, so that it is always seen.
 */
export function placeUpcomingReleases(releases, geometry) {
  const { series, frame, originIndex, candleWidth, width, overscan } = geometry;
  const spacing = MARKER_SPACING / candleWidth;
  const lastIndex = series.length - 1;
  const placements = [];
  for (const release of releases) {
    const exactIndex = getIndexAtTime(series, frame, Date.parse(release.time));
    const previous = placements.at(-1);
    const index = previous ? exactIndex : lastIndex + spacing * NEXT_RELEASE_SPACING_RATIO;
    if (geometry.getX(index) > width + overscan) break;
    const offset = index - originIndex;
    if (!previous || offset - previous.offset >= spacing) placements.push({ release, offset });
  }
  return placements;
}
