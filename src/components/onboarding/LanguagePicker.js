import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGES } from '../../i18n/languages';
import { playSelectionHaptic } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { ScrollBody } from '../common/ScrollBody';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { OnboardingHeader } from './OnboardingHeader';

function LanguageOption({ language, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      label={language.name}
      accessibilityLanguage={language.code}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-[52px] grow basis-2/5 flex-row items-center gap-1 rounded-xl border px-3.5 py-1.5 ${isSelected ? 'border-accentText bg-accentContainer' : 'border-border bg-card'}`}
    >
      <View className="flex-1 items-start">
        <Text weight="medium" script={language.script}>
          {language.name}
        </Text>
      </View>
      {isSelected && <Icon icon={Check} size={18} tone="accentText" />}
    </Touchable>
  );
}

/** A choice translates the screen at once; `onConfirm` saves it, which may reload the app. */
export function LanguagePicker({ onConfirm }) {
  const { t, i18n } = useTranslation();

  function previewLanguage(code) {
    playSelectionHaptic();
    i18n.changeLanguage(code);
  }

  return (
    <ScrollBody
      className="justify-center gap-3 px-4"
      footer={<Button label={t('onboarding.continue')} onPress={() => onConfirm(i18n.language)} />}
    >
      <OnboardingHeader
        title={t('onboarding.languageTitle')}
        message={t('onboarding.languageMessage')}
      />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {LANGUAGES.map((language) => (
          <LanguageOption
            key={language.code}
            language={language}
            isSelected={language.code === i18n.language}
            onPress={() => previewLanguage(language.code)}
          />
        ))}
      </View>
    </ScrollBody>
  );
}
