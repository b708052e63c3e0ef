import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { useChartStore } from '../../stores/chartStore';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TutorialTarget } from '../onboarding/TutorialTarget';
import { OpenPlatformButton } from '../platforms/OpenPlatformButton';
import { STYLE_ICONS } from './ChartStyleSheet';

export function FrameTabs({ value, onChange }) {
  function selectFrame(frame) {
    playSelectionHaptic();
    onChange(frame);
  }

  return (
    <TutorialTarget name="frames">
      <View role="tablist" className="flex-row">
        {Object.keys(FRAME_DURATIONS).map((frame) => (
          <Touchable
            key={frame}
            role="tab"
            label={frame}
            aria-selected={frame === value}
            onPress={() => selectFrame(frame)}
            className="h-11 flex-1 px-0.5 py-1.5"
          >
            <View
              className={`grow justify-center rounded-[10px] ${frame === value ? 'bg-accentContainer' : 'bg-transparent'}`}
            >
              <Text
                numeric
                variant="secondary"
                weight="semibold"
                tone={frame === value ? 'accentText' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_SCALE}
              >
                {frame}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </TutorialTarget>
  );
}

function DrawingTools({ editor, onOpen }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Check}
        tone="accentText"
        label={t('common.done')}
        onPress={() => editor.select(null)}
      />
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        icon={PencilRuler}
        label={t('drawings.title')}
        onPress={() => onOpen('drawings')}
      />
      <IconButton
        icon={Trash2}
        tone="negative"
        label={t('common.delete')}
        disabled={!editor.selected}
        onPress={() => editor.remove(editor.selected.id)}
      />
    </>
  );
}

function ChartTools({ onOpen }) {
  const { t } = useTranslation();
  const style = useChartStore((state) => state.style);
  const tools = [
    { name: 'style', icon: STYLE_ICONS[style], label: t('chart.styleTitle') },
    { name: 'indicators', icon: TrendingUp, label: t('indicators.title') },
    { name: 'drawings', icon: PencilRuler, label: t('drawings.title') },
    { name: 'panel', icon: Newspaper, label: t('chart.panel.title') },
  ];
  return tools.map(({ name, ...props }) => (
    <IconButton key={name} {...props} onPress={() => onOpen(name)} />
  ));
}

/** `onOpen` gets the name of a sheet. While a drawing is edited, its tools replace the others. */
export function ChartToolbar({ symbol, editor, onOpen }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {editor.isEditing ? (
        <DrawingTools editor={editor} onOpen={onOpen} />
      ) : (
        <ChartTools onOpen={onOpen} />
      )}
      <OpenPlatformButton compact symbol={symbol} variant="secondary" icon={null} dense />
      <Button
        icon={BellPlus}
        label={t('chart.alert')}
        onPress={() => onOpen('alert')}
        dense
        className="grow"
      />
    </View>
  );
}
