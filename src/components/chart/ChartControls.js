import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';

import { useChartStore } from '../../stores/chartStore';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { TutorialTarget } from '../onboarding/TutorialTarget';

const FRAME_OPTIONS = Object.keys(FRAME_DURATIONS).map((frame) => ({ value: frame, label: frame }));
const STYLE_ICONS = { bar: ChartNoAxesColumn, line: ChartLine, candlestick: ChartCandlestick };

export function FrameControl(props) {
  return (
    <TutorialTarget name="frames">
      <SegmentedControl numeric options={FRAME_OPTIONS} {...props} />
    </TutorialTarget>
  );
}

export function MarkerToggle() {
  const { t } = useTranslation();
  const hasMarkers = useChartStore((state) => state.hasMarkers);
  return (
    <IconButton
      role="checkbox"
      aria-checked={hasMarkers}
      icon={hasMarkers ? CalendarClock : CalendarOff}
      tone={hasMarkers ? 'accentText' : 'textSecondary'}
      label={t('markers.title')}
      onPress={() => useChartStore.setState({ hasMarkers: !hasMarkers })}
      className="self-center"
    />
  );
}

export function StyleControl({ className }) {
  const { t } = useTranslation();
  const style = useChartStore((state) => state.style);
  const options = Object.entries(STYLE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`chart.styles.${value}`),
  }));
  return (
    <SegmentedControl
      options={options}
      value={style}
      onChange={(value) => useChartStore.setState({ style: value })}
      className={className}
    />
  );
}
