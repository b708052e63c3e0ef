import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChartStore } from '../../stores/chartStore';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { Switch } from '../common/Switch';

export const STYLE_ICONS = {
  candlestick: ChartCandlestick,
  bar: ChartNoAxesColumn,
  line: ChartLine,
};

function SettingRow({ name, title }) {
  const value = useChartStore((state) => state[name]);
  const saveValue = (isOn) => useChartStore.setState({ [name]: isOn });
  return (
    <ListRow
      title={title}
      trailing={<Switch label={title} value={value} onValueChange={saveValue} />}
    />
  );
}

export function ChartStyleSheet({ onClose }) {
  const { t } = useTranslation();
  const style = useChartStore((state) => state.style);
  return (
    <OptionSheet
      visible
      title={t('chart.styleTitle')}
      options={Object.entries(STYLE_ICONS).map(([value, icon]) => ({
        value,
        label: t(`chart.styles.${value}`),
        leading: <Icon icon={icon} />,
      }))}
      selectedValues={[style]}
      onSelect={(value) => useChartStore.setState({ style: value })}
      onClose={onClose}
      footer={
        <View className="border-t border-border pt-2">
          <SettingRow name="hasAskLine" title={t('chart.askLine')} />
          <SettingRow name="hasMarkers" title={t('markers.title')} />
        </View>
      }
    />
  );
}
