import { useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/common/useBackHandler';
import { showError } from '../../services/shell/feedback';
import { changeLanguage } from '../../services/shell/language';
import { openFromTabs } from '../../services/shell/openFromTabs';
import { startTutorial } from '../../services/shell/tutorial';
import { useSettingsStore } from '../../stores/settingsStore';
import { LanguagePicker } from './LanguagePicker';
import { TutorialOffer } from './TutorialOffer';

function finishOnboarding() {
  useSettingsStore.setState({ onboardingDone: true });
}

/** The language picker, then the tutorial offer. With a saved language it resumes at the offer. */
export function Onboarding() {
  const insets = useSafeAreaInsets();
  const currentPath = useUnstableGlobalHref();
  const [isPickerOpen, setIsPickerOpen] = useState(() => !useSettingsStore.getState().language);
  useBackHandler(true, () => (isPickerOpen ? BackHandler.exitApp() : setIsPickerOpen(true)));

  async function confirmLanguage(code) {
    await changeLanguage(code, currentPath).catch(showError);
    setIsPickerOpen(false);
  }

  function acceptTutorial() {
    finishOnboarding();
    openFromTabs('/');
    startTutorial(currentPath);
  }

  return (
    <View
      className="absolute inset-0 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {isPickerOpen ? (
        <LanguagePicker onConfirm={confirmLanguage} />
      ) : (
        <TutorialOffer
          onAccept={acceptTutorial}
          onDecline={finishOnboarding}
          onBack={() => setIsPickerOpen(true)}
        />
      )}
    </View>
  );
}
