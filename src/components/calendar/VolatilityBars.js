import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const BAR_HEIGHTS = [6, 9, 12];
const FILL_CLASSES = { 1: 'bg-textSecondary', 2: 'bg-accent', 3: 'bg-negative' };

/** One to three filled bars. `fillClassName` replaces the level's colour, as on a selected chip. */
export function VolatilityBars({ impact, fillClassName = FILL_CLASSES[impact] }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t(`calendar.impactLabels.${impact}`)}
      className="flex-row items-end gap-0.5"
    >
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={`w-1 rounded-sm ${index < impact ? fillClassName : 'bg-textSecondary opacity-25'}`}
          style={{ height }}
        />
      ))}
    </View>
  );
}
