import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const GROUPS = ['major', 'minor', 'exotic', 'metal'];

/** `value` is `overview`, `mine`, an instrument group, or null for no selection. */
export function MarketTabs({ value, onChange }) {
  const { t } = useTranslation();
  const tabs = [
    { name: 'overview', label: t('markets.overview') },
    { name: 'mine', label: t('markets.mine') },
    ...GROUPS.map((name) => ({ name, label: t(`markets.groups.${name}`) })),
  ];

  function selectTab(name) {
    playSelectionHaptic();
    onChange(name);
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0 border-b border-border"
      contentContainerClassName="grow justify-between gap-3 px-4"
    >
      {tabs.map(({ name, label }) => (
        <Touchable
          key={name}
          role="tab"
          label={label}
          aria-selected={name === value}
          onPress={() => selectTab(name)}
          className={`min-h-11 min-w-11 items-center justify-center border-b-2 ${name === value ? 'border-accentText' : 'border-transparent'}`}
        >
          <Text
            variant="secondary"
            weight="semibold"
            tone={name === value ? 'accentText' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_CONTROL_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
