import { View } from 'react-native';

import { useSettingsStore } from '../../stores/settingsStore';
import { useTutorialStore } from '../../stores/tutorialStore';
import { Onboarding } from './Onboarding';
import { TutorialOverlay } from './TutorialOverlay';

/** Covers the navigator with onboarding or the tutorial. It stays mounted and keeps a deep link. */
export function FirstRun({ children }) {
  const isOnboarding = useSettingsStore((state) => !state.onboardingDone);
  const stepIndex = useTutorialStore((state) => state.stepIndex);
  const isTutorialOpen = stepIndex !== null;
  return (
    <>
      <View collapsable={false} aria-hidden={isOnboarding || isTutorialOpen} className="flex-1">
        {children}
      </View>
      {isOnboarding && <Onboarding />}
      {isTutorialOpen && <TutorialOverlay stepIndex={stepIndex} />}
    </>
  );
}
